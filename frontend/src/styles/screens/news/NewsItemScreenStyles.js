import { StyleSheet } from 'react-native';

import { colors, fontSizes, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.surface },
    article: { gap: spacing.md, paddingTop: spacing.lg, paddingBottom: spacing.xxl },
    head: { gap: spacing.xs, paddingHorizontal: spacing.md },
    body: { paddingHorizontal: spacing.md },
    text: { fontSize: fontSizes.lg, lineHeight: 30 },
});

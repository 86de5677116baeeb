import { StyleSheet } from 'react-native';

import { colors, layout, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.surface },
    article: { gap: spacing.md, paddingTop: spacing.lg, paddingBottom: spacing.xxl },
    responses: { ...layout.column(420), gap: spacing.sm, paddingHorizontal: spacing.md },
    reactions: { paddingHorizontal: 0 },
});

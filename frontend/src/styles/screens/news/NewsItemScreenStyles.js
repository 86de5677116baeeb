import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.surface },
    article: { gap: spacing.md, paddingTop: spacing.lg, paddingBottom: spacing.xxl },
});

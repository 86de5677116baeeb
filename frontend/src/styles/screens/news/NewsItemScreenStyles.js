import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.surface },
    article: { gap: spacing.md, paddingTop: spacing.lg, paddingBottom: spacing.xxl },
    responses: {
        gap: spacing.sm,
        width: '100%',
        maxWidth: 420,
        alignSelf: 'center',
        paddingHorizontal: spacing.md,
    },
    reactions: { paddingHorizontal: 0 },
});

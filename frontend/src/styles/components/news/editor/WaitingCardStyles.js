import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../../../constants/theme';

export const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.xs },
    opener: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
    cover: {
        width: 56,
        height: 56,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: radii.sm,
        backgroundColor: colors.background,
    },
    texts: { flex: 1, alignItems: 'flex-start' },
});

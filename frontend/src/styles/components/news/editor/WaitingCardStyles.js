import { StyleSheet } from 'react-native';

import { colors, layout, radii, spacing } from '../../../../constants/theme';

export const styles = StyleSheet.create({
    card: { ...layout.row, paddingEnd: spacing.xs },
    opener: { ...layout.row, flex: 1, gap: 12, padding: 12 },
    cover: {
        ...layout.centred,
        width: 56,
        height: 56,
        overflow: 'hidden',
        borderRadius: radii.sm,
        backgroundColor: colors.background,
    },
    texts: { flex: 1, alignItems: 'flex-start' },
});

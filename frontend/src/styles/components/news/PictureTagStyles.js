import { StyleSheet } from 'react-native';

import { colors, layout, radii, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
    tag: {
        ...layout.row,
        position: 'absolute',
        gap: spacing.xs,
        paddingHorizontal: 10,
        paddingVertical: 3,
        borderRadius: radii.pill,
        backgroundColor: colors.scrim,
        pointerEvents: 'none',
    },
    usualCorner: { end: 12, bottom: 12 },
    text: { fontWeight: '600' },
});

import { StyleSheet } from 'react-native';

import { colors, layout, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
    row: {
        ...StyleSheet.absoluteFill,
        ...layout.row,
        justifyContent: 'space-between',
        paddingHorizontal: spacing.sm,
        pointerEvents: 'box-none',
    },
    button: { backgroundColor: colors.scrim },
    // Still there, so that the keyboard's focus is not lost at the last picture.
    spent: { opacity: 0 },
});

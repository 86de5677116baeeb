import { StyleSheet } from 'react-native';

import { colors, layout, radii, spacing } from '../../../../constants/theme';

export const styles = StyleSheet.create({
    tray: { flex: 1 },
    dropZone: {
        ...StyleSheet.absoluteFill,
        ...layout.centred,
        margin: spacing.sm,
        gap: spacing.sm,
        borderWidth: 2,
        borderStyle: 'dashed',
        borderColor: colors.primary,
        borderRadius: radii.lg,
        backgroundColor: colors.primarySoft,
        opacity: 0.95,
        pointerEvents: 'none',
    },
});

import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../../../constants/theme';

export const styles = StyleSheet.create({
    tray: { flex: 1 },
    dropZone: {
        ...StyleSheet.absoluteFill,
        margin: spacing.sm,
        alignItems: 'center',
        justifyContent: 'center',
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

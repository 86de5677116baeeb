import { StyleSheet } from 'react-native';

import { colors, layout, radii, spacing } from '../../../../constants/theme';

export const styles = StyleSheet.create({
    strip: { flexGrow: 0, flexShrink: 0 },
    tiles: { gap: spacing.sm, paddingHorizontal: 12, paddingTop: 12 },
    tile: {
        ...layout.centred,
        width: 56,
        height: 56,
        overflow: 'hidden',
        borderWidth: 2,
        borderColor: colors.black,
        borderRadius: radii.md,
        backgroundColor: colors.navy,
    },
    shown: { borderColor: colors.onPrimary },
    picture: StyleSheet.absoluteFill,
    badge: {
        position: 'absolute',
        bottom: 2,
        start: 2,
        padding: 2,
        borderRadius: radii.pill,
        backgroundColor: colors.scrim,
    },
    refused: { backgroundColor: colors.danger },
});

import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../../../constants/theme';

export const styles = StyleSheet.create({
    tint: { ...StyleSheet.absoluteFill, backgroundColor: colors.glow },
    // Over the message, so that a tap on a link, a photo or a poll selects too.
    box: {
        ...StyleSheet.absoluteFill,
        zIndex: 1,
        paddingHorizontal: spacing.md,
        alignItems: 'flex-end',
        justifyContent: 'center',
        outlineOffset: -2,
    },
    pictureBox: { justifyContent: 'flex-end', padding: spacing.sm, paddingHorizontal: spacing.sm },
    disc: { borderRadius: 12, overflow: 'hidden', backgroundColor: colors.surface },
    displaced: { opacity: 0 },
    ownBox: { alignItems: 'flex-start' },
});

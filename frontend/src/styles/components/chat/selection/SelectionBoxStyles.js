import { StyleSheet } from 'react-native';

import { colors, spacing, TOUCH_TARGET } from '../../../../constants/theme';

export const styles = StyleSheet.create({
    tint: { ...StyleSheet.absoluteFill, backgroundColor: colors.glow },
    // Over the message, so that a tap on a link, a photo or a poll selects too.
    box: {
        position: 'absolute',
        top: 0,
        bottom: 0,
        zIndex: 1,
        paddingHorizontal: spacing.md,
        alignItems: 'flex-end',
        justifyContent: 'center',
        outlineOffset: -2,
    },
    across: { start: 0, end: 0 },
    pictureBox: {
        justifyContent: 'flex-start',
        padding: spacing.sm,
        paddingHorizontal: spacing.sm,
    },
    // An album's tiles have checkboxes of their own, which this must not cover.
    besideAlbum: { end: 0, width: TOUCH_TARGET + spacing.md },
    besideOwnAlbum: { start: 0, width: TOUCH_TARGET + spacing.md },
    disc: { borderRadius: 12, overflow: 'hidden', backgroundColor: colors.surface },
    displaced: { opacity: 0 },
    ownBox: { alignItems: 'flex-start' },
});

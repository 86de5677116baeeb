import { StyleSheet } from 'react-native';

import { colors, layout, radii, spacing, TOUCH_TARGET } from '../../../../constants/theme';

const INKS = {
    onNavy: {
        strong: colors.onPrimary,
        onStrong: colors.navy,
        muted: colors.onPrimaryMuted,
        faint: colors.onPrimaryFaint,
        wash: colors.onPrimaryWash,
    },
    onWhite: {
        strong: colors.primary,
        onStrong: colors.surface,
        muted: colors.textMuted,
        faint: colors.outline,
        wash: colors.primarySoft,
    },
};

export const getInks = (isOwn) => (isOwn ? INKS.onNavy : INKS.onWhite);

export const styles = StyleSheet.create({
    host: { flex: 1 },
    stage: { flex: 1, ...layout.centred },
    caption: { padding: spacing.md },
    frame: {
        ...layout.centred,
        maxWidth: '100%',
        borderRadius: radii.bubble,
        overflow: 'hidden',
        backgroundColor: colors.border,
    },
    cover: { ...StyleSheet.absoluteFill, ...layout.centred },
    // Away from the middle, where a member taps to open or play it.
    corner: { position: 'absolute', top: spacing.sm, end: spacing.sm },
    disc: { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: radii.pill },
});

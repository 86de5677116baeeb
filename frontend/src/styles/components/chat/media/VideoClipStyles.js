import { StyleSheet } from 'react-native';

import { colors, layout, radii, spacing } from '../../../../constants/theme';

export const WEB_VIDEO_STYLE = { width: '100%', height: '100%' };

export const styles = StyleSheet.create({
    screen: { backgroundColor: colors.black },
    playMark: { padding: 12, borderRadius: radii.pill, backgroundColor: colors.scrim },
    duration: {
        ...layout.row,
        position: 'absolute',
        bottom: spacing.sm,
        start: spacing.sm,
        gap: spacing.xs,
        paddingHorizontal: spacing.sm,
        paddingVertical: 2,
        borderRadius: radii.pill,
        backgroundColor: colors.scrim,
    },
    saving: { backgroundColor: colors.scrim },
    problem: { gap: spacing.sm, padding: spacing.sm, backgroundColor: colors.charcoal },
});

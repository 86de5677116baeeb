import { StyleSheet } from 'react-native';

import { colors, layout, radii, spacing, TOUCH_TARGET } from '../../../../constants/theme';

const DOT = 14;

/** What a player of this style leaves between its two buttons: 0 if it has no set width. */
export const getSeekWidth = ({ width }) => (width ? width - 2 * (TOUCH_TARGET + spacing.sm) : 0);

export const styles = StyleSheet.create({
    player: { ...layout.row, gap: spacing.sm },
    named: { gap: spacing.xs },
    unmirrored: { flexDirection: 'row-reverse' },
    side: {
        ...layout.centred,
        minWidth: TOUCH_TARGET,
        height: TOUCH_TARGET,
        borderRadius: radii.pill,
    },
    // On the corner of Play. It takes no room, so nothing moves when it goes.
    unheard: {
        width: DOT,
        height: DOT,
        alignSelf: 'flex-start',
        marginHorizontal: -(DOT + spacing.sm) / 2,
        transform: [{ translateX: -10 }],
        borderRadius: radii.pill,
        borderWidth: 2,
        borderColor: colors.surface,
        backgroundColor: colors.danger,
        pointerEvents: 'none',
    },
    speed: { minWidth: 40, paddingVertical: spacing.xs, borderRadius: radii.pill },
    speedText: { fontWeight: '700' },
    clock: { fontVariant: ['tabular-nums'] },
});

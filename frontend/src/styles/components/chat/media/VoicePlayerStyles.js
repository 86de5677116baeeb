import { StyleSheet } from 'react-native';

import { radii, spacing, TOUCH_TARGET } from '../../../../constants/theme';

/** What a player of this style leaves between its two buttons: 0 if it has no set width. */
export const getSeekWidth = ({ width }) => (width ? width - 2 * (TOUCH_TARGET + spacing.sm) : 0);

export const styles = StyleSheet.create({
    player: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    unmirrored: { flexDirection: 'row-reverse' },
    side: {
        minWidth: TOUCH_TARGET,
        height: TOUCH_TARGET,
        borderRadius: radii.pill,
        alignItems: 'center',
        justifyContent: 'center',
    },
    speed: { minWidth: 40, paddingVertical: spacing.xs, borderRadius: radii.pill },
    speedText: { fontWeight: '700' },
    clock: { fontVariant: ['tabular-nums'] },
});

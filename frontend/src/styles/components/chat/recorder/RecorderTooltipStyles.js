import { StyleSheet } from 'react-native';

import { colors, radii, spacing, TOUCH_TARGET } from '../../../../constants/theme';

const ARROW = 10;

export const styles = StyleSheet.create({
    tooltip: {
        position: 'absolute',
        bottom: '100%',
        end: 0,
        maxWidth: 280,
        marginBottom: 12,
        padding: 12,
        borderRadius: radii.md,
        backgroundColor: colors.charcoal,
        pointerEvents: 'box-none',
    },
    reason: { pointerEvents: 'none' },
    action: { minHeight: TOUCH_TARGET, justifyContent: 'center', marginBottom: -spacing.sm },
    arrow: {
        position: 'absolute',
        bottom: -ARROW / 2,
        end: (TOUCH_TARGET - ARROW) / 2,
        width: ARROW,
        height: ARROW,
        backgroundColor: colors.charcoal,
        transform: [{ rotate: '45deg' }],
    },
});

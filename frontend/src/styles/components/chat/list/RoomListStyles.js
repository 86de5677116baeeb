import { StyleSheet } from 'react-native';

import {
    colors,
    layout,
    radii,
    SOFT_SHADOW,
    spacing,
    TOUCH_TARGET,
} from '../../../../constants/theme';

export const styles = StyleSheet.create({
    progress: { alignSelf: 'center' },
    above: { position: 'absolute', top: spacing.sm },
    below: { position: 'absolute', bottom: 64 },
    spinner: {
        padding: spacing.sm,
        borderRadius: radii.pill,
        backgroundColor: colors.surface,
        boxShadow: SOFT_SHADOW,
    },
    count: {
        position: 'absolute',
        top: -14,
        minWidth: 24,
        paddingHorizontal: 5,
        borderWidth: 2,
        borderColor: colors.surface,
        borderRadius: 11,
        overflow: 'hidden',
        fontWeight: '700',
        backgroundColor: colors.navy,
    },
    unreadBar: { borderRadius: 0, backgroundColor: colors.primarySoft },
    mentions: { bottom: 72 },
    latest: {
        ...layout.circle(TOUCH_TARGET),
        position: 'absolute',
        bottom: 12,
        end: 12,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
        boxShadow: SOFT_SHADOW,
    },
});

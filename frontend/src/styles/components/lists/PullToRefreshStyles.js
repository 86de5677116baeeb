import { StyleSheet } from 'react-native';

import { colors, layout, SOFT_SHADOW, spacing } from '../../../constants/theme';

const DISC_SIZE = 40;

export const styles = StyleSheet.create({
    area: { flex: 1, overflow: 'hidden' },
    disc: {
        ...layout.circle(DISC_SIZE),
        position: 'absolute',
        top: -DISC_SIZE,
        alignSelf: 'center',
        backgroundColor: colors.surface,
        boxShadow: SOFT_SHADOW,
        pointerEvents: 'none',
    },
});

/** `pull` runs from 0 to 1. */
export const getPulledStyle = (pull) => ({
    opacity: pull,
    transform: [{ translateY: pull * (DISC_SIZE + spacing.xl) }, { rotate: `${pull * 360}deg` }],
});

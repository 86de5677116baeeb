import { StyleSheet } from 'react-native';

import { colors, radii, SOFT_SHADOW, spacing } from '../../../constants/theme';

const DISC_SIZE = 40;

export const styles = StyleSheet.create({
    area: { flex: 1, overflow: 'hidden' },
    disc: {
        position: 'absolute',
        top: -DISC_SIZE,
        alignSelf: 'center',
        width: DISC_SIZE,
        height: DISC_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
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

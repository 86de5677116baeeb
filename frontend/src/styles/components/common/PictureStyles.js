import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
    frame: {
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        // A browser would drag the picture instead of the gallery.
        pointerEvents: 'none',
    },
    missing: { padding: spacing.sm, borderRadius: radii.pill, backgroundColor: colors.scrim },
});

export const getBrowserSurface = (fit, blur) => ({
    position: 'absolute',
    width: '100%',
    height: '100%',
    objectFit: fit,
    background: blur ? `url(${blur}) center / ${fit} no-repeat` : undefined,
});

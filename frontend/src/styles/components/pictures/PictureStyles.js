import { StyleSheet } from 'react-native';

import { colors, layout, radii, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
    frame: {
        ...layout.centred,
        overflow: 'hidden',
        // A browser would drag the picture instead of the gallery.
        pointerEvents: 'none',
    },
    centred: layout.centred,
    // Out of the flow, so that it never holds its room open.
    floating: { position: 'absolute' },
    missing: { padding: spacing.sm, borderRadius: radii.pill, backgroundColor: colors.scrim },
});

export const getBrowserSurface = (fit, { left = '50%', top = '50%' } = {}, blur) => ({
    position: 'absolute',
    width: '100%',
    height: '100%',
    objectFit: fit,
    objectPosition: `${left} ${top}`,
    background: blur ? `url(${blur}) ${left} ${top} / ${fit} no-repeat` : undefined,
});

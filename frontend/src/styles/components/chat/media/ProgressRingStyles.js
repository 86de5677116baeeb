import { StyleSheet } from 'react-native';

import { layout } from '../../../../constants/theme';

export const RING_RADIUS = 18;

export const styles = StyleSheet.create({
    ring: { ...StyleSheet.absoluteFill, ...layout.centred, pointerEvents: 'none' },
    segment: { position: 'absolute', width: 5, height: 2.5, borderRadius: 1.25 },
});

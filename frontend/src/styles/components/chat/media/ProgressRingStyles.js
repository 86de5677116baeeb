import { StyleSheet } from 'react-native';

export const RING_RADIUS = 18;

export const styles = StyleSheet.create({
    ring: {
        ...StyleSheet.absoluteFill,
        alignItems: 'center',
        justifyContent: 'center',
        pointerEvents: 'none',
    },
    segment: { position: 'absolute', width: 5, height: 2.5, borderRadius: 1.25 },
});

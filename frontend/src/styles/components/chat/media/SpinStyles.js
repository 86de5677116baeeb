import { StyleSheet } from 'react-native';

export const TURN_MS = 1600;

export const webStyles = StyleSheet.create({
    turning: {
        animationKeyframes: [
            { from: { transform: 'rotate(0turn)' }, to: { transform: 'rotate(1turn)' } },
        ],
        animationDuration: `${TURN_MS}ms`,
        animationTimingFunction: 'linear',
        animationIterationCount: 'infinite',
    },
});

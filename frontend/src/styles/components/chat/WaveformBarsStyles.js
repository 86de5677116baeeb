import { StyleSheet } from 'react-native';

export const BAR = { width: 3, gap: 2, tallest: 26 };

export const styles = StyleSheet.create({
    bars: {
        height: BAR.tallest,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        pointerEvents: 'none',
    },
    unmirrored: { flexDirection: 'row-reverse' },
    bar: { width: BAR.width, borderRadius: BAR.width / 2 },
});

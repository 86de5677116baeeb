import { StyleSheet } from 'react-native';

import { layout } from '../../../../constants/theme';

export const BAR = { width: 3, gap: 2, tallest: 26 };

export const countBars = (width) => Math.max(Math.floor(width / (BAR.width + BAR.gap)), 1);

export const getBarHeight = (share) => Math.max(BAR.width, share * BAR.tallest);

export const browserStyles = {
    // The first and last bars are centred on its edges.
    drawing: {
        width: `calc(100% - ${BAR.width}px)`,
        height: BAR.tallest,
        marginInline: BAR.width / 2,
        overflow: 'visible',
        pointerEvents: 'none',
    },
    bars: { strokeWidth: BAR.width, strokeLinecap: 'round', vectorEffect: 'non-scaling-stroke' },
};

export const styles = StyleSheet.create({
    bars: {
        ...layout.row,
        height: BAR.tallest,
        justifyContent: 'space-between',
        pointerEvents: 'none',
    },
    unmirrored: { flexDirection: 'row-reverse' },
    bar: { width: BAR.width, borderRadius: BAR.width / 2 },
});

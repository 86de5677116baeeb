import { StyleSheet } from 'react-native';

import { fontSizes, RAIL_WIDTH } from '../../constants/theme';

export const TAB_BAR_HEIGHT = 60;
export const RAIL_HEIGHT = 420;

export const styles = StyleSheet.create({
    fill: { flex: 1 },
    away: { display: 'none' },
    rail: {
        position: 'absolute',
        start: 0,
        width: RAIL_WIDTH,
        borderLeftWidth: 1,
        borderRightWidth: 1,
    },
    besideRail: { marginStart: RAIL_WIDTH },
    badge: { end: -8, fontFamily: 'System', fontSize: fontSizes.xs, lineHeight: 18 },
    // A badge grows towards its icon.
    wideBadge: { end: -16 },
    label: {
        fontFamily: 'System',
        fontSize: fontSizes.xs,
        lineHeight: 18,
        marginHorizontal: -5,
        maxWidth: '125%',
    },
});

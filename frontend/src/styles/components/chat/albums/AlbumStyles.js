import { StyleSheet } from 'react-native';

import { colors, layout, radii, spacing } from '../../../../constants/theme';

export const TILE_GAP = 2;
export const WIDEST_MOSAIC = 360;

export const styles = StyleSheet.create({
    mosaic: {
        ...layout.wrappingRow,
        gap: TILE_GAP,
        borderRadius: radii.bubble,
        overflow: 'hidden',
    },
    tile: { flexGrow: 1, overflow: 'hidden', backgroundColor: colors.charcoal },
    marks: {
        ...layout.wrappingRow,
        position: 'absolute',
        top: 6,
        start: 6,
        maxWidth: '88%',
        alignItems: 'center',
        alignContent: 'center',
        columnGap: spacing.xs,
        minHeight: 20,
        paddingHorizontal: 6,
        borderRadius: 10,
        backgroundColor: colors.scrim,
        pointerEvents: 'none',
    },
    cancel: { position: 'absolute', top: 0, end: 0 },
    line: { flexDirection: 'row', paddingHorizontal: TILE_GAP / 2 },
    lineBeforeStart: { justifyContent: 'flex-end' },
    cell: { width: '33.33%', padding: TILE_GAP / 2 },
    square: { aspectRatio: 1 },
    showInChat: { position: 'absolute', bottom: 0, end: 0, padding: spacing.sm },
    disc: { padding: 6, borderRadius: radii.pill, backgroundColor: colors.scrim },
    choices: { ...layout.wrappingRow, paddingHorizontal: spacing.md },
    choice: { width: '25%', padding: TILE_GAP / 2 },
});

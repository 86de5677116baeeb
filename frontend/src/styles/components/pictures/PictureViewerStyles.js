import { StyleSheet } from 'react-native';

import { colors, layout, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
    viewer: StyleSheet.absoluteFill,
    backdrop: { backgroundColor: colors.black },
    stage: { flex: 1, zIndex: 0 },
    page: {
        ...layout.centred,
        flexGrow: 1,
        // A browser would take a sideways swipe for Back.
        touchAction: 'pan-y pinch-zoom',
    },
    controls: {
        ...StyleSheet.absoluteFill,
        pointerEvents: 'box-none',
    },
    bar: { ...layout.row, paddingHorizontal: spacing.xs, backgroundColor: colors.scrim },
    position: { flex: 1, marginHorizontal: spacing.sm, marginVertical: spacing.md },
    middle: { flex: 1, pointerEvents: 'box-none' },
    underThumb: { alignItems: 'flex-end', marginBottom: spacing.sm },
    foot: { backgroundColor: colors.scrim, pointerEvents: 'none' },
    note: { margin: spacing.md },
});

/** Lets both ends of a long picture scroll clear of the controls. */
export const getReadingRoom = ({ top, bottom }) => ({
    paddingTop: top + 56,
    paddingBottom: bottom + 120,
});

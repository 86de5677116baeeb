import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
    viewer: StyleSheet.absoluteFillObject,
    backdrop: { backgroundColor: colors.black },
    stage: { flex: 1, zIndex: 0 },
    controls: {
        ...StyleSheet.absoluteFillObject,
        pointerEvents: 'box-none',
    },
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: spacing.xs,
        backgroundColor: colors.scrim,
    },
    position: { flex: 1, marginHorizontal: spacing.sm, marginVertical: spacing.md },
    middle: { flex: 1, pointerEvents: 'box-none' },
    underThumb: { alignItems: 'flex-end', marginBottom: spacing.sm },
    foot: { backgroundColor: colors.scrim, pointerEvents: 'none' },
    note: { margin: spacing.md },
});

import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
    viewer: { ...StyleSheet.absoluteFillObject, backgroundColor: colors.black },
    stage: { flex: 1, zIndex: 0 },
    controls: {
        ...StyleSheet.absoluteFillObject,
        justifyContent: 'space-between',
        pointerEvents: 'box-none',
    },
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: spacing.xs,
        backgroundColor: colors.scrim,
    },
    position: { flex: 1, marginHorizontal: spacing.sm, marginVertical: spacing.md },
    foot: { backgroundColor: colors.scrim, pointerEvents: 'none' },
    note: { margin: spacing.md },
});

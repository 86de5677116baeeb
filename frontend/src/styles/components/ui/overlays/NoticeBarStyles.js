import { StyleSheet } from 'react-native';

import { colors, COLUMN_WIDTH, layout, radii, spacing } from '../../../../constants/theme';

const HEADER_HEIGHT = 56;

export const styles = StyleSheet.create({
    layer: { alignItems: 'center', padding: spacing.sm, pointerEvents: 'box-none' },
    over: { position: 'absolute', start: 0, end: 0 },
    floating: { marginTop: HEADER_HEIGHT - spacing.sm },
    bar: {
        ...layout.row,
        width: '100%',
        maxWidth: COLUMN_WIDTH - 2 * spacing.sm,
        paddingStart: spacing.md,
        borderRadius: radii.md,
        // Sets it apart from the black of a viewer.
        borderWidth: 1,
        borderColor: colors.outline,
        backgroundColor: colors.charcoal,
        boxShadow: '0 3px 8px rgba(17, 24, 39, 0.3)',
    },
    text: { flex: 1, marginVertical: spacing.sm },
    action: { paddingHorizontal: spacing.md, borderColor: colors.transparent },
});

import { StyleSheet } from 'react-native';

import {
    colors,
    fontSizes,
    layout,
    radii,
    ring,
    spacing,
    TOUCH_TARGET,
} from '../../../../constants/theme';

export const styles = StyleSheet.create({
    composer: {
        padding: spacing.sm,
        borderTopWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    replyBar: { ...layout.row, gap: spacing.sm, paddingBottom: spacing.xs },
    quote: { flex: 1 },
    row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
    field: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'flex-end',
        paddingHorizontal: 2,
        borderRadius: radii.xl,
        backgroundColor: colors.background,
        boxShadow: ring(colors.border),
    },
    focused: { boxShadow: ring(colors.primary) },
    written: { paddingEnd: 12 },
    editing: { paddingHorizontal: 12 },
    covered: { opacity: 0 },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: TOUCH_TARGET,
        maxHeight: 132,
        paddingTop: 11,
        paddingBottom: 11,
        paddingHorizontal: 2,
        fontSize: fontSizes.md,
        lineHeight: 22,
        color: colors.text,
        // The outline around the whole field shows focus.
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
    send: { backgroundColor: colors.navy },
});

import { StyleSheet } from 'react-native';

import { colors, layout, radii, spacing } from '../../../../constants/theme';
import { COVER_SHAPE } from '../NewsCardStyles';

export const styles = StyleSheet.create({
    cover: { gap: spacing.xs },
    preview: {
        ...layout.centred,
        aspectRatio: COVER_SHAPE,
        overflow: 'hidden',
        borderRadius: radii.sm,
        backgroundColor: colors.border,
    },

    row: { paddingVertical: 2, borderRadius: radii.md, backgroundColor: colors.surface },
    line: layout.row,
    thumbnail: { width: 68, marginStart: -spacing.xs, marginEnd: spacing.xs },
    caption: { flex: 1 },
    tools: layout.row,
    makeCover: { flex: 1, paddingHorizontal: spacing.xs },

    grid: { ...layout.wrappingRow, marginHorizontal: -spacing.xs },
    cell: { width: '20%', padding: spacing.xs },
    theirs: { aspectRatio: 1, borderRadius: radii.sm },
    invitation: {
        ...layout.centred,
        borderWidth: 1.5,
        borderStyle: 'dashed',
        borderColor: colors.outline,
        borderRadius: radii.sm,
        backgroundColor: colors.background,
    },
    first: { minHeight: 136, gap: spacing.xs },
    more: { minHeight: 48, flexDirection: 'row', gap: spacing.sm },
    invalid: { borderColor: colors.error },
});

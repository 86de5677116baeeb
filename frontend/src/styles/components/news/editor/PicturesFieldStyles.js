import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../../../constants/theme';
import { COVER_SHAPE } from '../NewsCardStyles';

export const styles = StyleSheet.create({
    cover: { gap: spacing.xs },
    preview: {
        aspectRatio: COVER_SHAPE,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: radii.sm,
        backgroundColor: colors.border,
    },

    row: { paddingVertical: 2, borderRadius: radii.md, backgroundColor: colors.surface },
    line: { flexDirection: 'row', alignItems: 'center' },
    thumbnail: { width: 68, marginStart: -spacing.xs, marginEnd: spacing.xs },
    caption: { flex: 1 },
    tools: { flexDirection: 'row', alignItems: 'center' },
    makeCover: { flex: 1, paddingHorizontal: spacing.xs },

    grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
    cell: { width: '20%', padding: spacing.xs },
    theirs: { aspectRatio: 1, borderRadius: radii.sm },
    invitation: {
        alignItems: 'center',
        justifyContent: 'center',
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

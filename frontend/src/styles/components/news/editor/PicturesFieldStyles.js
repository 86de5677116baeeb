import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../../../constants/theme';
import { COVER_SHAPE } from '../NewsCardStyles';

export const styles = StyleSheet.create({
    chosen: { gap: spacing.xs },
    preview: {
        aspectRatio: COVER_SHAPE,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: radii.sm,
        backgroundColor: colors.border,
    },
    tools: { flexDirection: 'row', alignItems: 'center' },
    makeCover: { flex: 1, paddingHorizontal: spacing.xs },

    grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
    cell: { width: '20%' },
    addCell: { padding: spacing.xs },
    addSquare: { aspectRatio: 1 },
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
    invalid: { borderColor: colors.error },
});

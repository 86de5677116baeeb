import { StyleSheet } from 'react-native';

import { colors, layout, radii, spacing } from '../../../../constants/theme';

export const styles = StyleSheet.create({
    stage: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
    face: { flex: 1 },
    file: { flex: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.lg },
    fileIcon: {
        alignSelf: 'center',
        marginBottom: spacing.sm,
        padding: spacing.lg,
        borderRadius: radii.xl,
        backgroundColor: colors.navy,
    },
    refusal: { marginHorizontal: 12, marginTop: spacing.sm },
    progress: {
        ...layout.row,
        position: 'absolute',
        bottom: spacing.md,
        alignSelf: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        borderRadius: radii.pill,
        backgroundColor: colors.charcoal,
    },
});

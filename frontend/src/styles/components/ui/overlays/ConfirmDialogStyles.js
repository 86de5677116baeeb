import { StyleSheet } from 'react-native';

import { colors, layout, radii, spacing } from '../../../../constants/theme';

export const styles = StyleSheet.create({
    wrapper: { padding: spacing.lg },
    dialog: {
        ...layout.column(420),
        maxHeight: '100%',
        backgroundColor: colors.surface,
        borderRadius: radii.xl,
    },
    content: { padding: spacing.lg, gap: spacing.sm },
    buttons: {
        flexDirection: 'row',
        flexWrap: 'wrap-reverse',
        justifyContent: 'flex-end',
        marginTop: spacing.sm,
    },
    cancel: { paddingHorizontal: spacing.md },
});

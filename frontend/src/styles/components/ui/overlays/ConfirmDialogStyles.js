import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../../../constants/theme';

export const styles = StyleSheet.create({
    wrapper: { padding: spacing.lg },
    dialog: {
        width: '100%',
        maxWidth: 420,
        maxHeight: '100%',
        alignSelf: 'center',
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

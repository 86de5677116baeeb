import { StyleSheet } from 'react-native';

import { colors, radii, SOFT_SHADOW, spacing } from '../../../../constants/theme';

export const styles = StyleSheet.create({
    progress: { alignSelf: 'center' },
    above: { position: 'absolute', top: spacing.sm },
    below: { position: 'absolute', bottom: 64 },
    spinner: {
        padding: spacing.sm,
        borderRadius: radii.pill,
        backgroundColor: colors.surface,
        boxShadow: SOFT_SHADOW,
    },
    newMessages: {
        position: 'absolute',
        bottom: 12,
        alignSelf: 'center',
        borderWidth: 2,
        borderColor: colors.surface,
        boxShadow: SOFT_SHADOW,
    },
    unreadBar: { borderRadius: 0, backgroundColor: colors.primarySoft },
    latest: {
        position: 'absolute',
        bottom: 12,
        end: 12,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
        boxShadow: SOFT_SHADOW,
    },
});

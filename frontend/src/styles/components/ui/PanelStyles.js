import { StyleSheet } from 'react-native';

import { colors, radii, SOFT_SHADOW, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
    panel: {
        backgroundColor: colors.surface,
        borderRadius: radii.md,
        boxShadow: SOFT_SHADOW,
        overflow: 'hidden',
    },
    padded: { padding: spacing.md, gap: spacing.md },
});

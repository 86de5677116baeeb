import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../../../constants/theme';

export const styles = StyleSheet.create({
    button: {
        position: 'absolute',
        end: spacing.md,
        bottom: spacing.md,
        width: 56,
        height: 56,
        backgroundColor: colors.navy,
        boxShadow: '0 3px 8px rgba(17, 24, 39, 0.3)',
    },
});

import { StyleSheet } from 'react-native';

import { spacing } from '../../../../constants/theme';

export const styles = StyleSheet.create({
    chipBar: { flexGrow: 0 },
    chips: {
        flexDirection: 'row',
        gap: 6,
        paddingHorizontal: spacing.md,
        paddingBottom: spacing.xs,
    },
});

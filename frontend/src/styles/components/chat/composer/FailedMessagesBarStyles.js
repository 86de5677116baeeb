import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../../../constants/theme';

export const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingStart: spacing.md,
        backgroundColor: colors.errorSoft,
    },
    text: { flex: 1 },
});

import { StyleSheet } from 'react-native';

import { spacing } from '../../../../constants/theme';

export const styles = StyleSheet.create({
    choices: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'center',
        gap: spacing.sm,
        paddingTop: 12,
    },
});

import { StyleSheet } from 'react-native';

import { ADD_BUTTON_CLEARANCE, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
    list: {
        flexGrow: 1,
        gap: spacing.sm,
        padding: spacing.md,
        paddingBottom: ADD_BUTTON_CLEARANCE,
    },
});

import { StyleSheet } from 'react-native';

import { ADD_BUTTON_CLEARANCE, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
    list: { flexGrow: 1, padding: spacing.md, paddingBottom: ADD_BUTTON_CLEARANCE },
    header: { gap: 12, marginBottom: 12 },
});

import { StyleSheet } from 'react-native';

import { spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    button: { flexGrow: 1, paddingHorizontal: 12 },
});

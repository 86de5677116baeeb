import { StyleSheet } from 'react-native';

import { spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
    button: { marginVertical: -spacing.sm, marginEnd: -spacing.sm },
});

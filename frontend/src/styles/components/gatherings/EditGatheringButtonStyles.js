import { StyleSheet } from 'react-native';

import { spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
    button: { margin: -spacing.sm, marginStart: -12 },
});

import { StyleSheet } from 'react-native';

import { spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
    list: { flexGrow: 1, padding: spacing.md },
});

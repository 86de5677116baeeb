import { StyleSheet } from 'react-native';

import { spacing } from '../../../../constants/theme';

export const styles = StyleSheet.create({
    bar: { flex: 1, flexDirection: 'row', alignItems: 'center', marginStart: -spacing.sm },
    count: { flex: 1, marginHorizontal: spacing.xs },
});

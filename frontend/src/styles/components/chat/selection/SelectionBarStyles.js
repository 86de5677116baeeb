import { StyleSheet } from 'react-native';

import { layout, spacing } from '../../../../constants/theme';

export const styles = StyleSheet.create({
    bar: { ...layout.row, flex: 1, marginStart: -spacing.sm },
    count: { flex: 1, marginHorizontal: spacing.xs },
});

import { StyleSheet } from 'react-native';

import { spacing, TOUCH_TARGET } from '../../../constants/theme';

export const styles = StyleSheet.create({
    search: { flex: 1, marginEnd: spacing.md - spacing.sm, marginTop: spacing.sm },
    input: { minHeight: TOUCH_TARGET },
});

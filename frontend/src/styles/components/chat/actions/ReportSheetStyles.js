import { StyleSheet } from 'react-native';

import { spacing } from '../../../../constants/theme';

export const styles = StyleSheet.create({
    line: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
    ending: { paddingHorizontal: spacing.md, paddingTop: spacing.sm, gap: spacing.md },
});

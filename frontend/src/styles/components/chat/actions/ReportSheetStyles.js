import { StyleSheet } from 'react-native';

import { spacing } from '../../../../constants/theme';

export const styles = StyleSheet.create({
    quote: { marginHorizontal: spacing.md, marginBottom: spacing.sm },
    line: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
    ending: { paddingHorizontal: spacing.md, paddingTop: spacing.sm, gap: spacing.sm },
});

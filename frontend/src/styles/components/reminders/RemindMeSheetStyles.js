import { StyleSheet } from 'react-native';

import { spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
    refusal: { marginHorizontal: spacing.md, marginBottom: spacing.sm },
    custom: { gap: spacing.md, paddingHorizontal: spacing.md, paddingTop: spacing.sm },
});

import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
    page: { flexGrow: 1, paddingTop: spacing.sm },
    card: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
    article: { flexGrow: 1, paddingVertical: spacing.md, backgroundColor: colors.surface },
});

import { StyleSheet } from 'react-native';

import { layout, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
    buttons: { ...layout.wrappingRow, gap: spacing.sm },
    button: { flexGrow: 1, paddingHorizontal: 12 },
});

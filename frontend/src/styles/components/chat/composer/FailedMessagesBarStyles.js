import { StyleSheet } from 'react-native';

import { colors, layout, spacing } from '../../../../constants/theme';

export const styles = StyleSheet.create({
    bar: { ...layout.row, paddingStart: spacing.md, backgroundColor: colors.errorSoft },
    text: { flex: 1 },
});

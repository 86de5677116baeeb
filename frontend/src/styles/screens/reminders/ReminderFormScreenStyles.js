import { StyleSheet } from 'react-native';

import { layout, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
    choices: { ...layout.wrappingRow, columnGap: spacing.sm },
});

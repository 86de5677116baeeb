import { StyleSheet } from 'react-native';

import { spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
    foot: { alignItems: 'center', paddingVertical: spacing.md },
});

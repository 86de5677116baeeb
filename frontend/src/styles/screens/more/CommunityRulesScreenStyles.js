import { StyleSheet } from 'react-native';

import { spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
    panel: { gap: spacing.lg },
});

import { StyleSheet } from 'react-native';

import { spacing, TOUCH_TARGET } from '../../../constants/theme';

export const styles = StyleSheet.create({
    actions: { flexDirection: 'row', flexWrap: 'wrap' },
    action: { minHeight: TOUCH_TARGET, alignSelf: 'flex-start', marginTop: spacing.xs },
});

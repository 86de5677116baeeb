import { StyleSheet } from 'react-native';

import { TOUCH_TARGET } from '../../../../constants/theme';

export const styles = StyleSheet.create({
    grip: { width: TOUCH_TARGET, height: 60, alignItems: 'center', justifyContent: 'center' },
});

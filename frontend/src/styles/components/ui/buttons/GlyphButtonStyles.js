import { StyleSheet } from 'react-native';

import { layout, TOUCH_TARGET } from '../../../../constants/theme';

export const styles = StyleSheet.create({
    button: layout.circle(TOUCH_TARGET),
});

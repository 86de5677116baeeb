import { StyleSheet } from 'react-native';

import { layout, TOUCH_TARGET } from '../../../../constants/theme';

export const styles = StyleSheet.create({
    grip: { ...layout.centred, width: TOUCH_TARGET, height: 60 },
});

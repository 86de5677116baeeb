import { StyleSheet } from 'react-native';

import { TOUCH_TARGET } from '../../../../constants/theme';

export const styles = StyleSheet.create({
    track: { flex: 1 },
    slider: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
    beneath: { pointerEvents: 'none' },
});

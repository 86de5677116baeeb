import { StyleSheet } from 'react-native';

import { TOUCH_TARGET } from '../../../../constants/theme';

// Less than the 10 points at which a card's swipe starts.
export const DRAG_START_DISTANCE = 6;

export const styles = StyleSheet.create({
    track: { flex: 1 },
    slider: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
    beneath: { pointerEvents: 'none' },
});

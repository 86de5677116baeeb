import { StyleSheet } from 'react-native';

export const SWIPE_DISTANCE = 110;

export const styles = StyleSheet.create({
    // The browser keeps vertical drags for scrolling, and a mouse drag selects no text.
    browserRow: { touchAction: 'pan-y', userSelect: 'none' },
});

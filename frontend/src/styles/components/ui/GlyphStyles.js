import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    box: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
    flipped: { transform: [{ scaleX: -1 }] },
});

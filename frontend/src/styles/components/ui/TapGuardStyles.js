import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({ fill: { flex: 1 } });

export const getShieldStyle = ({ x, y }, radius) => ({
    position: 'fixed',
    left: `${x - radius}px`,
    top: `${y - radius}px`,
    width: `${2 * radius}px`,
    height: `${2 * radius}px`,
    borderRadius: '50%',
    // Above React Native Web's modals.
    zIndex: 10_000,
    cursor: 'pointer',
    // A browser would zoom the page on a double tap, and flash the shield.
    touchAction: 'manipulation',
    webkitTapHighlightColor: 'transparent',
});

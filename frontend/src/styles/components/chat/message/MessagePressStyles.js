import { StyleSheet } from 'react-native';

export const browserStyles = {
    selectable: { userSelect: 'text', WebkitUserSelect: 'text' },
    // A long press opens the menu, which has Copy text.
    touched: { WebkitTouchCallout: 'none' },
};

export const styles = StyleSheet.create({
    pressable: { cursor: 'auto', touchAction: 'pan-y pinch-zoom', outlineStyle: 'none' },
});

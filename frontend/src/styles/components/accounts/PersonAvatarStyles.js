import { StyleSheet } from 'react-native';

import { colors, layout, PERSON_HUES, plainColors } from '../../../constants/theme';

export const styles = StyleSheet.create({
    circle: { ...layout.centred, overflow: 'hidden', backgroundColor: colors.outline },
});

// The deep shades in both themes, since the initial is white.
export const grounds = StyleSheet.create(
    Object.fromEntries(PERSON_HUES.map((hue) => [hue, { backgroundColor: plainColors.light[hue] }]))
);

export const getSizedStyles = (size) => ({
    circle: { width: size, height: size, borderRadius: size / 2 },
    text: { fontSize: size * 0.44, lineHeight: size * 0.7 },
});

import { StyleSheet } from 'react-native';

import { colors, fontSizes, PERSON_HUES } from '../../../constants/theme';

// Lines are tall enough for Arabic with its marks.
export const styles = StyleSheet.create({
    display: { fontSize: fontSizes.display, lineHeight: 44, fontWeight: '700' },
    heading: { fontSize: fontSizes.xxl, lineHeight: 34, fontWeight: '700' },
    title: { fontSize: fontSizes.xl, lineHeight: 30, fontWeight: '700' },
    subtitle: { fontSize: fontSizes.lg, lineHeight: 26, fontWeight: '700' },
    strong: { fontSize: fontSizes.md, lineHeight: 24, fontWeight: '600' },
    body: { fontSize: fontSizes.md, lineHeight: 24 },
    label: { fontSize: fontSizes.sm, lineHeight: 20, fontWeight: '600' },
    small: { fontSize: fontSizes.sm, lineHeight: 20 },
    caption: { fontSize: fontSizes.xs, lineHeight: 18 },
    centred: { textAlign: 'center' },
});

// At small sizes Arabic letters look smaller and paler than Latin ones. The lines stay as tall.
export const arabicStyles = StyleSheet.create({
    label: { fontSize: fontSizes.sm + 1 },
    small: { fontSize: fontSizes.sm + 1 },
    caption: { fontSize: fontSizes.xs + 1 },
    muted: { color: colors.textMutedArabic },
});

export const tones = StyleSheet.create({
    normal: { color: colors.text },
    muted: { color: colors.textMuted },
    primary: { color: colors.primary },
    error: { color: colors.error },
    inverse: { color: colors.onPrimary },
    inverseMuted: { color: colors.onPrimaryMuted },
    ...Object.fromEntries(PERSON_HUES.map((hue) => [hue, { color: colors[hue] }])),
});

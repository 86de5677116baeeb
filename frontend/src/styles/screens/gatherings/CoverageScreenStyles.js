import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../../constants/theme';

export const COLUMN_COUNT = 3;
const GUTTER = 2;

export const styles = StyleSheet.create({
    list: { flexGrow: 1, padding: spacing.md - GUTTER },
    summary: { margin: GUTTER, marginBottom: spacing.md - GUTTER },
    cell: { width: `${100 / COLUMN_COUNT}%`, padding: GUTTER },
    photo: { width: '100%', aspectRatio: 1, borderRadius: radii.sm },
});

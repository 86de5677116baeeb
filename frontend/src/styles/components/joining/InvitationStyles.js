import { StyleSheet } from 'react-native';

import { colors, layout, radii, spacing } from '../../../constants/theme';

// What the poster's edges and texts take of the window, and the code's size in a low one.
export const POSTER_MARGINS = { across: 4 * spacing.sm, down: 240, leastCode: 200 };

export const styles = StyleSheet.create({
    top: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
    facts: { flex: 1, alignItems: 'flex-start' },
    buttons: { ...layout.wrappingRow, gap: spacing.sm },
    button: { flexGrow: 1 },
    posterPlace: { alignItems: 'center', padding: spacing.sm },
    poster: {
        maxWidth: '100%',
        maxHeight: '100%',
        borderRadius: radii.lg,
        backgroundColor: colors.surface,
    },
    posterText: { paddingHorizontal: spacing.sm },
    posterContent: { gap: spacing.sm, padding: spacing.sm, paddingTop: spacing.md },
});

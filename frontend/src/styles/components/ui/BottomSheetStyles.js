import { StyleSheet } from 'react-native';

import { colors, COLUMN_WIDTH, radii, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
    wrapper: { justifyContent: 'flex-end', marginBottom: 0 },
    sheet: {
        width: '100%',
        maxWidth: COLUMN_WIDTH,
        maxHeight: '90%',
        alignSelf: 'center',
        backgroundColor: colors.surface,
        borderTopStartRadius: radii.xl,
        borderTopEndRadius: radii.xl,
    },
    content: { paddingVertical: spacing.md },
    title: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});

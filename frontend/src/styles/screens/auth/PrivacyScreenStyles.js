import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
    languages: {
        alignSelf: 'flex-end',
        padding: 2,
        borderRadius: radii.pill,
        backgroundColor: colors.navy,
    },
    section: { gap: spacing.sm, paddingBottom: spacing.xs },
});

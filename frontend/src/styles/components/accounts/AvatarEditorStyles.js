import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../../constants/theme';

export const AVATAR_SIZE = 96;

export const styles = StyleSheet.create({
    editor: { alignSelf: 'center', alignItems: 'center', gap: spacing.sm },
    badge: {
        position: 'absolute',
        end: -2,
        bottom: -2,
        width: 34,
        height: 34,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 2,
        borderColor: colors.surface,
        borderRadius: radii.pill,
        backgroundColor: colors.navy,
    },
});

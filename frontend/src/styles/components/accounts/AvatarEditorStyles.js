import { StyleSheet } from 'react-native';

import { colors, layout, spacing } from '../../../constants/theme';

export const AVATAR_SIZE = 96;

export const styles = StyleSheet.create({
    editor: { alignSelf: 'center', alignItems: 'center', gap: spacing.sm },
    badge: {
        ...layout.circle(34),
        position: 'absolute',
        end: -2,
        bottom: -2,
        borderWidth: 2,
        borderColor: colors.surface,
        backgroundColor: colors.navy,
    },
});

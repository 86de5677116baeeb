import { StyleSheet } from 'react-native';

import { colors, layout, radii } from '../../../constants/theme';

export const styles = StyleSheet.create({
    ring: { padding: 2, borderWidth: 2, borderColor: colors.transparent, borderRadius: radii.md },
    chosen: { borderColor: colors.primary },
    square: {
        ...layout.centred,
        aspectRatio: 1,
        overflow: 'hidden',
        borderRadius: radii.sm,
        backgroundColor: colors.border,
    },
});

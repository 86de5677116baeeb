import { StyleSheet } from 'react-native';

import { colors, layout, radii } from '../../../../constants/theme';

export const styles = StyleSheet.create({
    veil: { ...StyleSheet.absoluteFill, ...layout.centred, backgroundColor: colors.scrim },
    track: {
        width: '64%',
        height: 4,
        overflow: 'hidden',
        borderRadius: radii.xs,
        backgroundColor: colors.outline,
    },
    fill: { height: '100%', backgroundColor: colors.onPrimary },
});

import { StyleSheet } from 'react-native';

import { colors, radii } from '../../../../constants/theme';

export const styles = StyleSheet.create({
    track: {
        width: 48,
        padding: 3,
        borderRadius: radii.pill,
        flexDirection: 'row',
        backgroundColor: colors.outline,
    },
    trackOn: { justifyContent: 'flex-end', backgroundColor: colors.secondary },
    thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: colors.onPrimary },
});

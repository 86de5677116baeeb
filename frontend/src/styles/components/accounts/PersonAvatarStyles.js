import { StyleSheet } from 'react-native';

import { colors } from '../../../constants/theme';

export const styles = StyleSheet.create({
    circle: {
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        backgroundColor: colors.primarySoft,
    },
});

export const getSizedStyles = (size) => ({
    circle: { width: size, height: size, borderRadius: size / 2 },
    text: { fontSize: size * 0.44, lineHeight: size * 0.7 },
});

import { StyleSheet } from 'react-native';

import { colors } from '../../../constants/theme';

export const styles = StyleSheet.create({
    link: { color: colors.link, textDecorationLine: 'underline' },
    linkOnNavy: { color: colors.onPrimary },
    match: { color: colors.onWarning, backgroundColor: colors.warning },
});

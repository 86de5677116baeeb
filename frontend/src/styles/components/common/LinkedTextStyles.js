import { StyleSheet } from 'react-native';

import { colors } from '../../../constants/theme';

export const styles = StyleSheet.create({
    link: { color: colors.link, textDecorationLine: 'underline' },
    linkOnNavy: { color: colors.onPrimary },
    mention: { color: colors.link, fontWeight: '700' },
    match: { color: colors.onWarning, backgroundColor: colors.warning },
});

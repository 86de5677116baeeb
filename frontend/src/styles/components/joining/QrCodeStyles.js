import { StyleSheet } from 'react-native';

import { colors } from '../../../constants/theme';

export const styles = StyleSheet.create({
    code: { alignSelf: 'center', backgroundColor: colors.onPrimary },
    row: { flexDirection: 'row' },
    unmirroredRow: { flexDirection: 'row-reverse' },
    dark: { backgroundColor: colors.black },
});

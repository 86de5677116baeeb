import { StyleSheet } from 'react-native';

import { colors, radii } from '../../../constants/theme';

const FRAME = { borderRadius: radii.sm, overflow: 'hidden', backgroundColor: colors.primarySoft };

export const styles = StyleSheet.create({
    card: { ...FRAME, height: 160 },
    still: { ...FRAME, height: 160, pointerEvents: 'none' },
    picker: { ...FRAME, height: 260 },
    map: { flex: 1 },
});

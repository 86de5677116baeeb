import { StyleSheet } from 'react-native';

import { layout } from '../../../constants/theme';

export const styles = StyleSheet.create({
    box: { ...layout.centred, pointerEvents: 'none' },
    flipped: { transform: [{ scaleX: -1 }] },
});

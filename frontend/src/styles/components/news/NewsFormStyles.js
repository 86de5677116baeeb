import { StyleSheet } from 'react-native';

import { TOUCH_TARGET } from '../../../constants/theme';

export const styles = StyleSheet.create({
    title: { minHeight: 72, lineHeight: 24, fontWeight: '600' },
    body: { minHeight: 200, lineHeight: 24 },
    discard: { alignSelf: 'flex-start', minHeight: TOUCH_TARGET, paddingHorizontal: 0 },
});

import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { useLoweredNotices } from '../../../hooks/useNoticeOffset';

/** For controls that are fixed beneath the header: a notice floats below them. */
const AboveNotices = ({ children }) => {
    const [height, setHeight] = useState(0);
    useLoweredNotices(useIsFocused() ? height : 0);
    return (
        <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>{children}</View>
    );
};

export default AboveNotices;

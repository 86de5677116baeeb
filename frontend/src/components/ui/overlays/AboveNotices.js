import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { useCountedBar } from '../../../hooks/useBarSizes';

/** For a screen that is read at its foot: a notice floats at its top, below these controls. */
const AboveNotices = ({ children }) => {
    const [height, setHeight] = useState(0);
    useCountedBar('header', useIsFocused() ? height : null);
    return (
        <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>{children}</View>
    );
};

export default AboveNotices;

import { useContext, useEffect } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';

import { styles } from '../../styles/components/ui/OverlayHostStyles';

import AboveKeyboard from './AboveKeyboard';
import { CoverContext } from './BehindOverlays';

// Not a native modal: iOS refuses to present a picker while one is closing. Through the portal,
// `children` lose every context of their screen, navigation's included.
const OverlayHost = ({ children }) => {
    const cover = useContext(CoverContext);
    useEffect(() => cover?.(), [cover]);

    return (
        <Portal>
            <AboveKeyboard style={styles.fill}>
                <View style={styles.fill}>{children}</View>
            </AboveKeyboard>
        </Portal>
    );
};

export default OverlayHost;

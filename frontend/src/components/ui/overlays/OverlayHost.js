import { View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useOverlayLayer } from '../../../hooks/useOverlayStack';
import { styles } from '../../../styles/components/ui/overlays/OverlayHostStyles';
import { AboveKeyboard } from '../keyboardViews';

import ShownNotice from './ShownNotice';

// Not a native modal: iOS refuses to present a picker while one is closing. Through the portal,
// `children` lose every context of their screen, navigation's included.
const OverlayHost = ({ children }) => {
    const isOnTop = useOverlayLayer();

    // The inner view is not collapsable, or `accessibilityViewIsModal` inside would hide the notice.
    return (
        <Portal>
            <AboveKeyboard style={styles.fill}>
                <View collapsable={false} style={styles.fill}>
                    {children}
                </View>
            </AboveKeyboard>
            {isOnTop && <ShownNotice />}
        </Portal>
    );
};

export default OverlayHost;

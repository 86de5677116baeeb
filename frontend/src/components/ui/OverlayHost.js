import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';

import { styles } from '../../styles/components/ui/OverlayHostStyles';

// Not a native modal: iOS refuses to present a picker while one is closing.
const OverlayHost = ({ children }) => (
    <Portal>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
            <View style={styles.fill}>{children}</View>
        </KeyboardAvoidingView>
    </Portal>
);

export default OverlayHost;

import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

const PlatformRoot = ({ style, children }) => (
    <GestureHandlerRootView style={style}>
        <KeyboardProvider>{children}</KeyboardProvider>
    </GestureHandlerRootView>
);

export default PlatformRoot;

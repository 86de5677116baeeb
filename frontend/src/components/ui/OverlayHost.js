import { Portal } from 'react-native-paper';

// Not a native modal: iOS refuses to present a picker while one is closing.
const OverlayHost = ({ children }) => <Portal>{children}</Portal>;

export default OverlayHost;

import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

/**
 * Keeps its end above the keyboard. It must start at the top of the screen: it then pads itself
 * by just the part that the keyboard covers, which leaves out the tab bar.
 */
const KeyboardLift = (props) => <KeyboardAvoidingView behavior="padding" {...props} />;

export default KeyboardLift;

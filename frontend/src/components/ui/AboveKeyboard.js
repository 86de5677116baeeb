import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

/** A view that reaches the foot of the screen, and shrinks to end where the keyboard begins. */
const AboveKeyboard = (props) => <KeyboardAvoidingView behavior="padding" {...props} />;

export default AboveKeyboard;

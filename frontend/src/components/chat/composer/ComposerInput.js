import { TextInput } from 'react-native';

// A phone's return key starts a new line, so nothing here sends.
const ComposerInput = ({ onSend, onEscape, takeKey, ...input }) => (
    <TextInput multiline {...input} />
);

export default ComposerInput;

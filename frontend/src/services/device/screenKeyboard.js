import { KeyboardEvents } from 'react-native-keyboard-controller';

// With a hardware keyboard, an iPad still reports its bar of shortcuts.
const LEAST_HEIGHT = 100;

/** Tells whether a keyboard is on the screen whenever that changes. Gives a function that stops. */
export const watchScreenKeyboard = (tell) => {
    const listeners = [
        KeyboardEvents.addListener('keyboardWillShow', ({ height }) => tell(height > LEAST_HEIGHT)),
        KeyboardEvents.addListener('keyboardWillHide', () => tell(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
};

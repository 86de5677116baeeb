import { act } from '@testing-library/react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

export const tellKeyboard = (event, height) =>
    act(async () =>
        KeyboardEvents.addListener.mock.calls
            .filter(([name]) => name === event)
            .forEach(([, listener]) => listener({ height }))
    );

import {
    KeyboardAvoidingView,
    KeyboardAwareScrollView,
    KeyboardStickyView,
} from 'react-native-keyboard-controller';

import { spacing } from '../../constants/theme';

/** A view that reaches the foot of the screen, and shrinks to end where the keyboard begins. */
export const AboveKeyboard = (props) => <KeyboardAvoidingView behavior="padding" {...props} />;

export const KeyboardScroll = (props) => (
    <KeyboardAwareScrollView
        bottomOffset={spacing.xxl}
        keyboardShouldPersistTaps="handled"
        {...props}
    />
);

/** A bar at the foot of a screen, which rides on the keyboard. */
export const KeyboardDock = KeyboardStickyView;

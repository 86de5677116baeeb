import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '../../constants/theme';

const KeyboardScroll = (props) => (
    <KeyboardAwareScrollView
        bottomOffset={spacing.xxl}
        keyboardShouldPersistTaps="handled"
        {...props}
    />
);

export default KeyboardScroll;

import { Pressable } from 'react-native';

import { styles } from '../../styles/components/ui/TappableStyles';

/** A button that shows that it is pressed or disabled. */
const Tappable = ({ style, disabled, ...rest }) => (
    <Pressable
        role="button"
        disabled={disabled}
        style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
        {...rest}
    />
);

export default Tappable;

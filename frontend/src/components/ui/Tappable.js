import { Pressable } from 'react-native';

import { getToggleKeyProps } from '../../services/device/toggleKeys';
import { styles } from '../../styles/components/ui/TappableStyles';

/** A button that shows that it is pressed or disabled. */
const Tappable = ({ style, ...rest }) => (
    <Pressable
        role="button"
        style={({ pressed }) => [
            style,
            pressed && styles.pressed,
            rest.disabled && styles.disabled,
        ]}
        {...getToggleKeyProps(rest)}
        {...rest}
    />
);

export default Tappable;

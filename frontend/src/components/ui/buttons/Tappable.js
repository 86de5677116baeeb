import { Pressable } from 'react-native';

import { getToggleKeyProps } from '../../../services/device/interaction/toggleKeys';
import { allowSecondTap } from '../../../services/secondTaps';
import { styles } from '../../../styles/components/ui/buttons/TappableStyles';

/** A button that shows that it is pressed or disabled. If it `isRepeatable`, a double tap counts twice. */
const Tappable = ({ isRepeatable, style, ...rest }) => (
    <Pressable
        role="button"
        onPressIn={isRepeatable ? allowSecondTap : undefined}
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

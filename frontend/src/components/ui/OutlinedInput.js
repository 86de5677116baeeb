import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { findTextDirection } from '../../../../common/text';
import { colors } from '../../constants/theme';
import { useDirection } from '../../hooks/useDirection';
import { getInputFlow } from '../../services/device/textFlow';
import { styles } from '../../styles/components/ui/OutlinedInputStyles';

/** Text runs in `direction`, or else the way that it is written. `children` sit at the end. */
const OutlinedInput = ({
    label,
    value,
    direction,
    isInvalid,
    onBlur,
    style,
    children,
    ...rest
}) => {
    const layoutDirection = useDirection();
    const [isFocused, setFocused] = useState(false);
    const flow = getInputFlow(direction ?? findTextDirection(value) ?? layoutDirection);
    return (
        <View style={[styles.outline, isFocused && styles.focused, isInvalid && styles.invalid]}>
            <TextInput
                {...flow}
                aria-label={label}
                aria-invalid={isInvalid}
                value={value}
                placeholderTextColor={colors.textMuted}
                onFocus={() => setFocused(true)}
                onBlur={() => {
                    setFocused(false);
                    onBlur?.();
                }}
                style={[styles.input, rest.multiline && styles.multiline, flow.style, style]}
                {...rest}
            />
            {children}
        </View>
    );
};

export default OutlinedInput;

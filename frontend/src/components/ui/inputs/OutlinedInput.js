import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { findTextDirection } from '../../../../../common/text';
import { colors } from '../../../constants/theme';
import { useDirection } from '../../../hooks/useDirection';
import { getInputFlow } from '../../../services/device/interaction/textFlow';
import { styles } from '../../../styles/components/ui/inputs/OutlinedInputStyles';

const WRAPPING = { multiline: true, blurOnSubmit: true, enterKeyHint: 'done' };

/**
 * Text runs in `direction`, or else the way that it is written. A field that `wraps` holds one line
 * of text, and grows to show all of it. `children` sit at the end.
 */
const OutlinedInput = ({
    label,
    value,
    direction,
    isInvalid,
    wraps,
    onFocus,
    onBlur,
    style,
    children,
    ...rest
}) => {
    const layoutDirection = useDirection();
    const [isFocused, setFocused] = useState(false);
    const flow = getInputFlow(
        direction ?? findTextDirection(value) ?? layoutDirection,
        rest.multiline
    );
    const isReversed = direction && direction !== layoutDirection;
    return (
        <View
            style={[
                styles.outline,
                isReversed && styles.reversed,
                isFocused && styles.focused,
                isInvalid && styles.invalid,
            ]}
        >
            <TextInput
                {...flow}
                {...(wraps && WRAPPING)}
                aria-label={label}
                aria-invalid={isInvalid}
                value={value}
                placeholderTextColor={colors.textMuted}
                onFocus={(event) => {
                    setFocused(true);
                    onFocus?.(event);
                }}
                onBlur={() => {
                    setFocused(false);
                    onBlur?.();
                }}
                style={[
                    styles.input,
                    (wraps || rest.multiline) && styles.wrapping,
                    rest.multiline && styles.multiline,
                    flow.style,
                    style,
                ]}
                {...rest}
            />
            {children}
        </View>
    );
};

export default OutlinedInput;

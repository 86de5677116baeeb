import { View } from 'react-native';

import { BROWSER_BUTTON_STYLE } from '../../../styles/components/chat/recorder/RecordButtonStyles';

// React Native Web would make a disabled button deaf to the focus and the pointer.
const HoldTarget = ({
    label,
    hint,
    isDisabled,
    touchHandlers,
    onActivate,
    onPointedAt,
    children,
}) => (
    <View {...touchHandlers}>
        <button
            type="button"
            aria-label={label}
            aria-description={hint}
            aria-disabled={isDisabled}
            // A click that no pointer made has no click count.
            onClick={({ detail }) => detail === 0 && onActivate()}
            onContextMenu={(event) => event.preventDefault()}
            // Not on entering: it appears under a resting pointer, each time it takes the place of Send.
            onPointerMove={() => onPointedAt(true)}
            onPointerLeave={() => onPointedAt(false)}
            onFocus={() => onPointedAt(true)}
            onBlur={() => onPointedAt(false)}
            style={BROWSER_BUTTON_STYLE}
        >
            {children}
        </button>
    </View>
);

export default HoldTarget;

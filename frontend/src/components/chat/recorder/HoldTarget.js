import { View } from 'react-native';

/**
 * A button whose touches go to `touchHandlers`, even while it is disabled, so that it can say why.
 * `onActivate` is for screen readers and keyboards: VoiceOver taps, TalkBack and keys click.
 */
const HoldTarget = ({ label, hint, isDisabled, touchHandlers, onActivate, children }) => (
    <View
        {...touchHandlers}
        accessible
        focusable
        role="button"
        aria-label={label}
        aria-disabled={isDisabled}
        accessibilityHint={hint}
        onAccessibilityTap={onActivate}
        onClick={onActivate}
    >
        {children}
    </View>
);

export default HoldTarget;

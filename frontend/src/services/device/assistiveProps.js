// Props that let screen readers and keyboards work the controls that fingers hold or drag.

/** A button whose touches are handled elsewhere. VoiceOver taps; TalkBack and keyboards click. */
export const getActivationProps = (onActivate) => ({
    accessible: true,
    focusable: true,
    onAccessibilityTap: onActivate,
    onClick: onActivate,
});

/** `onStep` gets 1 or -1. */
export const getSliderProps = (onStep) => ({
    accessibilityRole: 'adjustable',
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
        onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
});

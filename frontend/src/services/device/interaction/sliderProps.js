/** Lets screen readers and keyboards move what fingers drag. `onStep` gets how many steps. */
export const getSliderProps = (onStep) => ({
    accessibilityRole: 'adjustable',
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
        onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
});

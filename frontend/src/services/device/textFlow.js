// React Native swaps left and right in a mirrored layout, so "left" is the layout's start.
export const getTextFlow = (direction, layoutDirection) => ({
    style: {
        writingDirection: direction,
        textAlign: direction === layoutDirection ? 'left' : 'right',
    },
});

// A text field's left and right are not swapped.
export const getInputFlow = (direction) => ({
    style: { writingDirection: direction, textAlign: direction === 'rtl' ? 'right' : 'left' },
});

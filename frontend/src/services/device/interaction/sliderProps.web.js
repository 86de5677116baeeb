const KEY_STEPS = {
    ArrowRight: 1,
    ArrowUp: 1,
    ArrowLeft: -1,
    ArrowDown: -1,
    Home: -Infinity,
    End: Infinity,
};

export const getSliderProps = (onStep) => ({
    role: 'slider',
    onKeyDown: (event) => {
        if (!KEY_STEPS[event.key]) return;
        event.preventDefault();
        event.stopPropagation();
        onStep(KEY_STEPS[event.key]);
    },
    style: { touchAction: 'pan-y', userSelect: 'none' },
});

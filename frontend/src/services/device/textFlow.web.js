export const getTextFlow = (direction) => ({ dir: direction, style: { textAlign: 'start' } });

// As on phones, a field grows with its text.
export const getInputFlow = (direction) => ({
    dir: direction,
    style: { textAlign: 'start', fieldSizing: 'content' },
});

// Without a width to keep to, a browser lets one long word run out of its card.
export const getTextFlow = (direction) => ({
    dir: direction,
    style: { textAlign: 'start', maxWidth: '100%' },
});

// As on phones, a field grows with its text.
export const getInputFlow = (direction) => ({
    dir: direction,
    style: { textAlign: 'start', fieldSizing: 'content' },
});

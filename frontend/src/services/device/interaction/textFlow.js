import { LARGEST_TEXT_SCALE } from '../../../constants/theme';

// React Native swaps left and right in a mirrored layout, so "left" is the layout's start.
export const getTextFlow = (direction, layoutDirection) => ({
    maxFontSizeMultiplier: LARGEST_TEXT_SCALE,
    style: {
        writingDirection: direction,
        textAlign: direction === layoutDirection ? 'left' : 'right',
    },
});

// A text field's left and right are not swapped.
export const getInputFlow = (direction) => ({
    maxFontSizeMultiplier: LARGEST_TEXT_SCALE,
    style: { writingDirection: direction, textAlign: direction === 'rtl' ? 'right' : 'left' },
});

/** So that a screen reader takes the right voice. */
export const getLanguageProps = (language) => ({ accessibilityLanguage: language ?? undefined });

// Phones have no roles for quotes and emphasis.
export const getProseRole = () => undefined;

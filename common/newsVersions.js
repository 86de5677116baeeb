export const getOtherLanguage = (language) => (language === 'ar' ? 'en' : 'ar');

/** An item's `{ language, title, body }` in the `wanted` language, or else as it was first written. */
export const pickVersion = ({ language = null, title, body, translation }, wanted) =>
    translation && language !== wanted
        ? { language: getOtherLanguage(language), ...translation }
        : { language, title, body };

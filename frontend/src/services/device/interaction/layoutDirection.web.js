// A page mirrors in place, so it never reloads.
export const takeStateBeforeReload = async () => undefined;

export const applyLayoutDirection = async ({ direction, language }) => {
    Object.assign(document.documentElement, { dir: direction, lang: language });
};

// A phone runs one copy of the app.
export const watchLeadingTab = (onChange) => {
    onChange(true);
    return () => {};
};

// A phone runs one copy of the app, so there is nobody to wait for or hear from.
export const withTabLock = (_name, work) => work();

export const watchOtherTabs = () => () => {};

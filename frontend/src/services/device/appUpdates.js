// Phones get new versions from their app store.
export const watchForNewVersion = () => {};

// Only a push vendor's relay can wake a closed browser.
export const defineBackgroundTask = () => {};

export const startBackgroundTask = async () => {};

export const stopBackgroundTask = async () => {};

// A phone app is installed already, so there is never a way or a prompt.
export const watchInstallation = () => () => {};

export const findInstallWay = () => null;

export const showInstallPrompt = async () => {};

// An iPhone's keychain outlives an uninstall, which should sign the member out.
export const hasSignInMark = () => false;

export const removeSignInMark = () => {};

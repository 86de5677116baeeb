import { SIGN_IN_MARK } from '../../../../../common/signInMark';

const { name, value } = SIGN_IN_MARK;

/** Whether the browser holds a sign-in, even if the page's storage was cleared. */
export const hasSignInMark = () => document.cookie.split('; ').includes(`${name}=${value}`);

export const removeSignInMark = () => {
    document.cookie = `${name}=; Path=/; Max-Age=0; SameSite=Strict`;
};

// A cookie that holds no secret. It tells the page that the cookies which it cannot read exist.
export const SIGN_IN_MARK = { name: 'forum_signed_in', value: 'yes' };

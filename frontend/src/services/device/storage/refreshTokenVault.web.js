// The server keeps the refresh token in an HttpOnly cookie, out of this code's reach.
export const TOKEN_DELIVERY = { cookie: true };

export const getRefreshProof = async () => TOKEN_DELIVERY;

export const keepRefreshToken = async () => {};

export const forgetRefreshToken = async () => {};

export const logIn = ({ visitor }, { email, password }) =>
    visitor.post('/auth/login').send({ email, password });

export const refresh = ({ visitor }, { refreshToken }) =>
    visitor.post('/auth/refresh').send({ refreshToken });

export const findLinkToken = (text) => /\?token=([\w-]+)/.exec(text)[1];

/** Checks a refusal's status and code, and gives the whole of it. */
export const expectRefusal = async (request, status, code) => {
    const response = await request;
    expect([response.status, response.body.error?.code]).toEqual([status, code]);
    return response.body.error;
};

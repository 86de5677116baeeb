import { randomUUID } from 'node:crypto';

import supertest from 'supertest';

export const SETUP_CODE = 'TEST-SETUP-CODE';

export const TEST_ENV = { PORT: '0', RATE_LIMITS: 'off', EDITOR_SETUP_CODE: SETUP_CODE };

/** `{ get, post, … }`: supertest requests, with the access token if one is given. */
export const createClient = (url, accessToken) => {
    const headers = accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
    const methods = ['get', 'head', 'options', 'post', 'put', 'patch', 'delete'];
    return Object.fromEntries(
        methods.map((method) => [method, (path) => supertest(url)[method](path).set(headers)])
    );
};

export const describeNewMember = (overrides) => ({
    displayName: 'Example member',
    email: `member-${randomUUID()}@example.org`,
    password: 'a long example password',
    ...overrides,
});

export const registerMember = async (url, overrides) => {
    const details = describeNewMember(overrides);
    const { body } = await createClient(url).post('/auth/register').send(details).expect(201);
    const { id, email } = body.user;
    return {
        ...body,
        ...createClient(url, body.accessToken),
        id,
        email,
        password: details.password,
    };
};

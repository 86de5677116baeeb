import { withAccessToken } from './signInKeeper';
import { callAsVisitor } from './transport';

/** Makes an axios request as the signed-in member. Gives the answer's body, or throws a Failure. */
export const callAsMember = (request) =>
    withAccessToken((token) =>
        callAsVisitor({
            ...request,
            headers: { ...request.headers, Authorization: `Bearer ${token}` },
        })
    );

export const api = {
    get: (url, params) => callAsMember({ url, params }),
    post: (url, data) => callAsMember({ method: 'post', url, data }),
    put: (url, data) => callAsMember({ method: 'put', url, data }),
    patch: (url, data) => callAsMember({ method: 'patch', url, data }),
    delete: (url, data) => callAsMember({ method: 'delete', url, data }),
};

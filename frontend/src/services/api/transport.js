import axios from 'axios';

import { correctClock, getDeviceTime, SERVER_TIME_HEADER } from '../../../../common/clock';
import { Failure } from '../../utils/failures';
import { SERVER_URL } from '../device/serverAddress';

const TIMEOUT_MS = 20_000;

const client = axios.create({ baseURL: SERVER_URL, timeout: TIMEOUT_MS, withCredentials: true });

// An answer that is no refusal of ours came from a proxy or a captive portal.
const toFailure = (error) => {
    if (axios.isCancel(error)) return new Failure({ code: 'cancelled' });
    const refusal = error.response?.data?.error;
    return new Failure(refusal?.code ? refusal : { code: 'unreachable' });
};

/** Makes an axios request with no sign-in. Gives the answer's body, or throws a Failure. */
export const callAsVisitor = async (request) => {
    const askedAt = getDeviceTime();
    const { data, headers } = await client.request(request).catch((error) => {
        throw toFailure(error);
    });
    const serverTime = Number(headers.get(SERVER_TIME_HEADER));
    if (serverTime) correctClock(serverTime, askedAt);
    if (data && typeof data === 'string') throw new Failure({ code: 'unreachable' });
    return data;
};

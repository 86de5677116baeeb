import { useRef } from 'react';

import { isTransient } from '../../utils/failures';

/**
 * Wraps a `send` that works only once. After a try with no answer, a refusal may mean that the try
 * worked, so it goes to `recover(refusal, values)`.
 */
export const useLostAnswer = (send, recover) => {
    const mayHaveWorked = useRef(false);
    return async (values) => {
        try {
            await send(values);
        } catch (failure) {
            if (mayHaveWorked.current && !isTransient(failure)) return recover(failure, values);
            mayHaveWorked.current ||= failure.code === 'unreachable';
            throw failure;
        }
    };
};

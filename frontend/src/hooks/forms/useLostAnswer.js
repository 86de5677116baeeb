import { useRef } from 'react';

import { isTransient } from '../../utils/failures';

/**
 * Wraps a `send` that works only once. After a try with no answer, a refusal may mean that the try
 * worked, so it goes to `recover(refusal, values, valuesOfThatTry)`.
 */
export const useLostAnswer = (send, recover) => {
    const unanswered = useRef(null);
    return async (values) => {
        try {
            await send(values);
        } catch (failure) {
            if (unanswered.current && !isTransient(failure)) {
                return recover(failure, values, unanswered.current.values);
            }
            if (failure.code === 'unreachable') unanswered.current = { values };
            throw failure;
        }
    };
};

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { blockMember, unblockMember } from '../store/safety/blockThunks';
import { isolate } from '../utils/bidi';

import { useNotices } from './useNotices';

/** Both say how it went, and never reject. */
export const useBlocking = () => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const { notify, notifyFailure } = useNotices();
    return useMemo(() => {
        const run = (thunk, done) => dispatch(thunk).then(() => notify(done), notifyFailure);
        return {
            block: (person) =>
                run(
                    blockMember(person),
                    t('safety.blocked', { name: isolate(person.displayName) })
                ),
            unblock: (memberId) => run(unblockMember(memberId), t('safety.unblocked')),
        };
    }, [dispatch, notify, notifyFailure, t]);
};

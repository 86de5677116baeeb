import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { queueBlock } from '../../store/room/outbox/outboxTask';
import { isolate } from '../../utils/text/bidi';
import { useNotices } from '../useNotices';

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
                    queueBlock(person, true),
                    t('safety.blocked', { name: isolate(person.displayName) })
                ),
            unblock: (person) => run(queueBlock(person, false), t('safety.unblocked')),
        };
    }, [dispatch, notify, notifyFailure, t]);
};

import { useTranslation } from 'react-i18next';

import { queueBlock } from '../../store/room/outbox/outboxTask';
import { isolate } from '../../utils/text/bidi';
import { useNotices } from '../useNotices';

/** Both say how it went, and never reject. */
export const useBlocking = () => {
    const { t } = useTranslation();
    const { attempt } = useNotices();
    return {
        block: (person) =>
            attempt(
                queueBlock(person, true),
                t('safety.blocked', { name: isolate(person.displayName) })
            ),
        unblock: (person) => attempt(queueBlock(person, false), t('safety.unblocked')),
    };
};

import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import i18n from '../../locales/i18n';
import { draftDiscarded } from '../../store/draftsSlice';
import { describeFailure } from '../../utils/failures';
import { useLatest } from '../useLatest';
import { useNotices } from '../useNotices';

// By draft name, the promise of each draft that is being sent.
const underWay = new Map();

/**
 * Sends a form's draft, if it has one, and then discards it. The sending outlives the screen: a
 * form that opens on the same draft meanwhile waits for it, and a failure that no form is in view
 * to show is announced. `isFollowing` is true while it waits so.
 */
export const useSubmission = (draftName, { onSent, onFailed }) => {
    const dispatch = useDispatch();
    const navigation = useContext(NavigationContext);
    const { notify } = useNotices();
    const [earlier] = useState(() => underWay.get(draftName));
    const [isFollowing, setFollowing] = useState(Boolean(earlier));
    const isMounted = useRef(false);

    const follow = useLatest(async (sending) => {
        await sending.then(onSent, onFailed);
        setFollowing(false);
    });

    useEffect(() => {
        isMounted.current = true;
        if (earlier) follow(earlier);
        return () => {
            isMounted.current = false;
        };
    }, [earlier, follow]);

    const sendDraft = async (send) => {
        try {
            await send();
            dispatch(draftDiscarded(draftName));
        } catch (failure) {
            const isInView = isMounted.current && (navigation?.isFocused() ?? true);
            if (!isInView && failure.code !== 'cancelled') {
                notify(i18n.t('failures.draftUnsent', { why: describeFailure(i18n.t, failure) }));
            }
            throw failure;
        }
    };

    /** `send` is an async function. */
    const start = (send) => {
        if (!draftName) return follow(send());
        const sending = sendDraft(send).finally(() => underWay.delete(draftName));
        underWay.set(draftName, sending);
        return follow(sending);
    };

    return { isFollowing, start };
};

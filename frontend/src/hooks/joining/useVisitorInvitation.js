import { useEffect, useState, useSyncExternalStore } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { holdsInvitation, readInvitationCode } from '../../../../common/invitations';
import { checkInvitation } from '../../services/api/invitationService';
import { readFragment, watchFragment } from '../../services/device/sharing/linkFragment';
import { selectHasNetwork } from '../../store/connectionSlice';
import { invitationReceived, selectVisitorInvitation } from '../../store/joining/joiningSlice';
import { isTransient } from '../../utils/failures';

/**
 * The visitor's invitation: the one in the link that they opened, or the last that they entered.
 * `isValid` and `refusal` are both unset until the server has answered about `code`.
 */
export const useVisitorInvitation = (param) => {
    // It stays in the address, for whoever moves on to another browser with it.
    const fragment = useSyncExternalStore(watchFragment, readFragment);
    const linked = holdsInvitation(fragment) ? fragment : param;
    const dispatch = useDispatch();
    const code = useSelector(selectVisitorInvitation);
    const hasNetwork = useSelector(selectHasNetwork);
    const [answer, setAnswer] = useState({});
    const isAnswered = answer.code === code;

    useEffect(() => {
        if (linked) dispatch(invitationReceived(readInvitationCode(String(linked))));
    }, [dispatch, linked]);

    useEffect(() => {
        if (!code || !hasNetwork || isAnswered) return;
        let isWanted = true;
        checkInvitation(code).then(
            () => isWanted && setAnswer({ code, isValid: true }),
            // With no answer the form stays usable, and registering gives the reason.
            (refusal) => isWanted && !isTransient(refusal) && setAnswer({ code, refusal })
        );
        return () => void (isWanted = false);
    }, [code, hasNetwork, isAnswered]);

    return { code, ...(isAnswered && answer) };
};

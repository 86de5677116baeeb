import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { quoteMessage } from '../../../../common/messageWords';
import { announce } from '../../services/device/interaction/screenReader';
import { summariseQuote } from '../../store/room/quoteSummary';
import { selectRowById } from '../../store/room/roomSelectors';
import { selectIsCaughtUp, selectRoom } from '../../store/room/roomSlice';
import { findBySeq } from '../../store/room/roomTables';
import { watchState } from '../../store/watching';
import { getSenderName } from '../../utils/chat/roomLayout';

const selectLatestId = (state) => findBySeq(selectRoom(state), selectRoom(state).lastSeq)?.id;

/** Has a screen reader say each message that arrives live from another member. */
export const useSpokenArrivals = (isLooking) => {
    const { t } = useTranslation();
    const store = useStore();

    useEffect(() => {
        if (!isLooking) return;
        return watchState(store, selectLatestId, (id) => {
            const row = selectIsCaughtUp(store.getState()) && selectRowById(store.getState(), id);
            if (!row || row.isOwn || row.isBlocked) return;
            const { words } = summariseQuote(t, quoteMessage(row));
            announce(`${getSenderName(t, row)}: ${words}`);
        });
    }, [isLooking, store, t]);
};

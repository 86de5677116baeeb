import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectIsNewsUnread } from '../../store/news/unreadNews';
import { queueNewsReading } from '../../store/room/outbox/outboxTask';

/** Marks the item as read once it is on the screen. */
export const useReading = (item) => {
    const dispatch = useDispatch();
    const id = item?.id;
    const isUnread = useSelector((state) => selectIsNewsUnread(state, id));
    const isBeingRead = useIsFocused() && isUnread;
    useEffect(() => {
        // On a full device it stays unread, which is no reason to interrupt the reader.
        if (isBeingRead) dispatch(queueNewsReading({ id })).catch(() => {});
    }, [dispatch, id, isBeingRead]);
};

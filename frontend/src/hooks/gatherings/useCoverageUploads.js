import { useDispatch, useSelector } from 'react-redux';

import { PICTURE_EVENTS } from '../../store/room/outbox/outboxItems';
import { selectItems } from '../../store/room/outbox/outboxSlice';
import { cancelItem, queuePicture, retryMessage } from '../../store/room/outbox/outboxTask';

const event = PICTURE_EVENTS.coverage;

/** The photos on their way to a gathering's coverage. */
export const useCoverageUploads = (gatheringId) => {
    const dispatch = useDispatch();
    const photos = useSelector(selectItems).filter(
        (item) => item.event === event && item.payload.gatheringId === gatheringId
    );
    const failed = photos.filter(({ failure }) => failure);
    const queue = ({ file }) => dispatch(queuePicture({ event, payload: { gatheringId }, file }));

    return {
        failed,
        waitingCount: photos.length - failed.length,
        add: (picked) => Promise.all(picked.map(queue)),
        retry: () => failed.forEach(({ id }) => dispatch(retryMessage(id))),
        discard: () => failed.forEach(({ id }) => dispatch(cancelItem(id))),
    };
};

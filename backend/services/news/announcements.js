import { RECEIVED_EVENTS } from '../../../common/events.js';
import { announceToAll, announceToEditors } from '../announcer.js';

/** Takes an item as it is, and as it was. Members hear only of one that they can or could read. */
export const announceNewsChange = (item, before = item) => {
    const announce = item.publishAt && before.publishAt ? announceToEditors : announceToAll;
    announce(RECEIVED_EVENTS.newsChanged, { id: item.id });
};

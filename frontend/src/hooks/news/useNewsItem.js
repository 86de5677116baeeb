import { useState } from 'react';

import { linkedNews, newsList } from '../../store/news/newsList';
import { useList } from '../useList';

/** The item from the list, or else read by itself. */
export const useNewsItem = (id) => {
    const list = useList(newsList);
    const listed = list.items.find((item) => item.id === id);
    // Only its deletion takes an item out of the list.
    const [listedId, setListedId] = useState(null);
    if (listed && listedId !== id) setListedId(id);
    const wasListed = Boolean(listed) || listedId === id;
    const linked = useList(linkedNews, id, { skip: !id || wasListed });
    const item = wasListed ? listed : linked.items[0];

    return {
        item,
        updatedAt: (wasListed ? list : linked).updatedAt,
        isGone: !item && (wasListed || linked.isLoaded),
        failure: linked.failure,
        reload: linked.retry,
    };
};

import { useState } from 'react';
import { useSelector } from 'react-redux';

import { linkedNews, newsList, selectListedNewsItem } from '../../store/news/newsList';
import { useList } from '../useList';

/** The item from the list, or else read by itself. */
export const useNewsItem = (id) => {
    const list = useList(newsList);
    const listed = useSelector((state) => selectListedNewsItem(state, id));
    // Only its deletion takes an item out of the lists.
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

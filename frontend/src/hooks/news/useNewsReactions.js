import { shallowEqual, useSelector } from 'react-redux';

import { selectReactionChanges, showReactions } from '../../store/news/newsReactions';

/** An item's `reactions` and `myReaction` as they stand now. */
export const useNewsReactions = (item) =>
    showReactions(
        item,
        useSelector((state) => selectReactionChanges(state, item.id), shallowEqual)
    );

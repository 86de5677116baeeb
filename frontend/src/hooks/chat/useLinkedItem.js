import { useSelector } from 'react-redux';

import { selectItem } from '../../store/lists/listsApi';
import { useList } from '../useList';

/** An item of the tab's `list`. Only one that is not there is read, through the list `byId`. */
export const useLinkedItem = (list, byId, id) => {
    const listed = useSelector((state) => selectItem(state, list, id));
    const isListRead = useSelector((state) => Boolean(list.endpoint.select()(state).data));
    const linked = useList(byId, id, { skip: Boolean(listed) || !isListRead });
    const item = listed ?? linked.items[0];
    return { item, isKnown: Boolean(item) || linked.isLoaded };
};

// Changes to a list that need no new read of it: the device has the item from the server already.
import { getNow } from '../../../../common/clock';

import { comesBefore, joinPages, listsApi, toQueryData } from './listsApi';
import { selectListVersion, subjectsChanged } from './listVersionsSlice';

/** Merges what `getChanges(list)` gives into the list. It does nothing to one that was never read. */
export const patchList = ({ name }, arg, getChanges) =>
    listsApi.util.updateQueryData(name, arg, (data) => {
        const list = joinPages(data);
        return toQueryData({ ...list, ...getChanges(list) });
    });

// The subject takes a new version, and a list that was up to date takes it too. One that is being
// read does not, since the older answer will overwrite this change.
const changeItems = (definition, arg, getItems) => (dispatch, getState) => {
    const getVersion = () => selectListVersion(getState(), definition.subject);
    const before = getVersion();
    const { data, status } = definition.endpoint.select(arg)(getState());
    const wasCurrent = before && status !== 'pending' && data?.pages[0].version === before;
    if (before) dispatch(subjectsChanged([definition.subject]));
    dispatch(
        patchList(definition, arg, (list) => ({
            items: getItems(list),
            ...(wasCurrent ? { version: getVersion(), updatedAt: getNow() } : { version: null }),
        }))
    );
};

/** An item that belongs beyond what has been read is left out, as it would leave a gap above it. */
export const putListItem = (definition, item, arg) =>
    changeItems(definition, arg, ({ items, nextCursor }) => {
        const others = items.filter(({ id }) => id !== item.id);
        if (nextCursor && items.length > 0 && comesBefore(definition, items.at(-1), item)) {
            return others;
        }
        return [item, ...others].sort((one, other) =>
            comesBefore(definition, one, other) ? -1 : 1
        );
    });

export const dropListItem = (definition, id, arg) =>
    changeItems(definition, arg, ({ items }) => items.filter((item) => item.id !== id));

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

/**
 * Applies one change of a subject to its lists, each given as `{ definition, arg, getItems }`. The
 * subject takes a new version, and a list that was up to date takes it too. One that is being read
 * does not, since the older answer will overwrite this change.
 */
export const changeLists = (subject, changes) => (dispatch, getState) => {
    const earlier = getState();
    const before = selectListVersion(earlier, subject);
    if (before) dispatch(subjectsChanged([subject]));
    const current = { version: selectListVersion(getState(), subject), updatedAt: getNow() };

    for (const { definition, arg, getItems } of changes) {
        const { data, status } = definition.endpoint.select(arg)(earlier);
        const wasCurrent = before && status !== 'pending' && data?.pages[0].version === before;
        dispatch(
            patchList(definition, arg, (list) => ({
                items: getItems(list),
                ...(wasCurrent ? current : { version: null }),
            }))
        );
    }
};

export const withoutItem =
    (id) =>
    ({ items }) =>
        items.filter((item) => item.id !== id);

/** An item that belongs beyond what has been read is left out, as it would leave a gap above it. */
export const withItem =
    (definition, item) =>
    ({ items, nextCursor }) => {
        const others = items.filter(({ id }) => id !== item.id);
        if (nextCursor && items.length > 0 && comesBefore(definition, items.at(-1), item)) {
            return others;
        }
        return [item, ...others].sort((one, other) =>
            comesBefore(definition, one, other) ? -1 : 1
        );
    };

export const putListItem = (definition, item, arg) =>
    changeLists(definition.subject, [{ definition, arg, getItems: withItem(definition, item) }]);

export const dropListItem = (definition, id, arg) =>
    changeLists(definition.subject, [{ definition, arg, getItems: withoutItem(id) }]);

import Sortable from 'react-native-sortables';

import Grip from './Grip';

const HANDLE = (
    <Sortable.Handle>
        <Grip />
    </Sortable.Handle>
);

/**
 * A short column of `items`, each with a `key`. `renderItem(item, handle)` places the handle by
 * which it is dragged. Dragging is an extra: the rows need buttons that move them too.
 */
const SortableList = ({ items, renderItem, isLocked, onMove }) => (
    <Sortable.Grid
        columns={1}
        data={items}
        renderItem={({ item }) => renderItem(item, items.length > 1 && HANDLE)}
        sortEnabled={!isLocked}
        customHandle
        dragActivationDelay={0}
        activeItemScale={1.02}
        overDrag="vertical"
        onDragEnd={({ fromIndex, toIndex }) => fromIndex !== toIndex && onMove(fromIndex, toIndex)}
    />
);

export default SortableList;

import Sortable from 'react-native-sortables';

import Grip from './Grip';

export { useAnimatedRef as useScrollerRef } from 'react-native-reanimated';

const HANDLE = (
    <Sortable.Handle>
        <Grip />
    </Sortable.Handle>
);

/**
 * A short column of `items`, each with a `key`. `renderItem(item, handle)` places the handle by
 * which it is dragged. Dragging is an extra: the rows need buttons that move them too. A drag scrolls
 * the page that has `scrollerRef`, from `useScrollerRef`.
 */
const SortableList = ({ items, renderItem, isLocked, scrollerRef, onMove }) => (
    <Sortable.Grid
        columns={1}
        data={items}
        renderItem={({ item }) => renderItem(item, items.length > 1 && HANDLE)}
        sortEnabled={!isLocked}
        scrollableRef={scrollerRef}
        customHandle
        dragActivationDelay={0}
        activeItemScale={1.02}
        overDrag="vertical"
        onDragEnd={({ fromIndex, toIndex }) => fromIndex !== toIndex && onMove(fromIndex, toIndex)}
    />
);

export default SortableList;

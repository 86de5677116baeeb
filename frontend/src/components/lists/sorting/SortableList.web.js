import { Fragment, lazy, Suspense } from 'react';

import Grip from './Grip';

// In a browser the library finds the page that scrolls by itself.
export { useRef as useScrollerRef } from 'react';

const StillList = ({ items, renderItem, grip }) =>
    items.map((item) => <Fragment key={item.key}>{renderItem(item, grip)}</Fragment>);

// Not the phones' library: sharing Reanimated with the picture viewer would put it in the first visit.
const DraggedList = lazy(() => import('./DraggedList.web').catch(() => ({ default: StillList })));

const SortableList = (props) => {
    const list = { ...props, grip: props.items.length > 1 && <Grip /> };
    return (
        <Suspense fallback={<StillList {...list} />}>
            <DraggedList {...list} />
        </Suspense>
    );
};

export default SortableList;

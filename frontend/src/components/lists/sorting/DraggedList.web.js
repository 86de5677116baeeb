// Only members load this, so it imports nothing of theirs: what two parts of the build share moves
// into the first visit.
import { closestCenter, DndContext, PointerSensor, useSensor, useSensors } from '@dnd-kit/core';
import { SortableContext, useSortable, verticalListSortingStrategy } from '@dnd-kit/sortable';

const SENSING = { activationConstraint: { distance: 4 } };
const HANDLE = { touchAction: 'none', cursor: 'grab' };
const MODIFIERS = [({ transform }) => ({ ...transform, x: 0 })];

// The library announces in English, so that goes to no page. Screen readers have the rows' buttons.
const ACCESSIBILITY = { container: document.createElement('div') };

const Row = ({ item, renderItem, grip }) => {
    const { setNodeRef, listeners, transform, transition, isDragging } = useSortable({
        id: item.key,
    });
    const handle = grip && (
        <div {...listeners} style={HANDLE}>
            {grip}
        </div>
    );
    const style = {
        transform: transform ? `translateY(${transform.y}px)` : undefined,
        transition,
        ...(isDragging && { zIndex: 1, filter: 'drop-shadow(0 2px 6px rgb(0 0 0 / 30%))' }),
    };
    return (
        <div ref={setNodeRef} style={style}>
            {renderItem(item, handle)}
        </div>
    );
};

const DraggedList = ({ items, isLocked, onMove, ...row }) => {
    const sensors = useSensors(useSensor(PointerSensor, SENSING));
    const keys = items.map(({ key }) => key);
    const drop = ({ active, over }) => {
        if (over && over.id !== active.id) onMove(keys.indexOf(active.id), keys.indexOf(over.id));
    };
    return (
        <DndContext
            sensors={sensors}
            modifiers={MODIFIERS}
            collisionDetection={closestCenter}
            accessibility={ACCESSIBILITY}
            onDragEnd={drop}
        >
            <SortableContext
                items={keys}
                strategy={verticalListSortingStrategy}
                disabled={isLocked}
            >
                {items.map((item) => (
                    <Row key={item.key} item={item} {...row} />
                ))}
            </SortableContext>
        </DndContext>
    );
};

export default DraggedList;

import { useEffect, useRef } from 'react';
import { useDispatch, useStore } from 'react-redux';

import { draftChanged, draftDiscarded, selectDraft } from '../../store/draftsSlice';
import { stopAll, watchState } from '../../store/watching';

const isSame = (a, b) => JSON.stringify(a ?? '') === JSON.stringify(b ?? '');

/**
 * Keeps the fields of `form` that differ from `original` as the draft `name`, and in its `expected`
 * what each held when typing began. The others follow `original`, so that saving never undoes what
 * was changed elsewhere in the meantime. What another browser tab types shows here too.
 * The field `anchor` says how the others are to be read, so it is kept along with any change.
 */
export const useFormDraft = (form, name, original, anchor) => {
    const dispatch = useDispatch();
    const store = useStore();
    const followed = useRef(original);

    useEffect(() => {
        const before = followed.current;
        followed.current = original;
        const held = selectDraft(store.getState(), name) && anchor;
        for (const [field, value] of Object.entries(original)) {
            if (field === held) continue;
            if (!isSame(value, before[field]) && isSame(form.getValues(field), before[field])) {
                form.setValue(field, value);
            }
        }
    }, [anchor, form, name, original, store]);

    useEffect(() => {
        if (!name) return;
        // While the form and its draft are made alike, neither answers the other.
        let isCopying = false;
        const unlessCopying = (copy) => (source) => {
            if (isCopying) return;
            isCopying = true;
            copy(source);
            isCopying = false;
        };
        const show = (draft) => {
            if (!draft) return;
            const { expected: _, ...values } = { ...followed.current, ...draft };
            for (const [field, value] of Object.entries(values)) {
                if (!isSame(value, form.getValues(field))) form.setValue(field, value);
            }
        };
        const keep = (values) => {
            const changes = Object.entries(values).filter(
                ([field, value]) => !isSame(value, followed.current[field])
            );
            if (anchor && changes.length > 0) changes.push([anchor, values[anchor]]);
            const began = { ...followed.current, ...selectDraft(store.getState(), name)?.expected };
            const expected = Object.fromEntries(changes.map(([field]) => [field, began[field]]));
            // A copy, since the store freezes what it holds.
            const value = JSON.parse(JSON.stringify({ ...Object.fromEntries(changes), expected }));
            dispatch(changes.length > 0 ? draftChanged({ name, value }) : draftDiscarded(name));
        };
        return stopAll([
            form.watch(unlessCopying(keep)).unsubscribe,
            watchState(store, (state) => selectDraft(state, name), unlessCopying(show)),
        ]);
    }, [anchor, dispatch, form, name, store]);
};

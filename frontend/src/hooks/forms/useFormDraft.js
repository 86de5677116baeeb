import { useEffect, useRef } from 'react';
import { useDispatch, useStore } from 'react-redux';

import { draftChanged, draftDiscarded, selectDraft } from '../../store/draftsSlice';

const isSame = (a, b) => JSON.stringify(a ?? '') === JSON.stringify(b ?? '');

/**
 * Keeps the fields of `form` that differ from `original` as the draft `name`, and in its `expected`
 * what each held when typing began. The others follow `original`, so that saving never undoes what
 * was changed elsewhere in the meantime.
 */
export const useFormDraft = (form, name, original) => {
    const dispatch = useDispatch();
    const store = useStore();
    const followed = useRef(original);

    useEffect(() => {
        const before = followed.current;
        followed.current = original;
        for (const [field, value] of Object.entries(original)) {
            if (!isSame(value, before[field]) && isSame(form.getValues(field), before[field])) {
                form.setValue(field, value);
            }
        }
    }, [form, original]);

    useEffect(() => {
        if (!name) return;
        const keep = (values) => {
            const changes = Object.entries(values).filter(
                ([field, value]) => !isSame(value, followed.current[field])
            );
            const began = { ...followed.current, ...selectDraft(store.getState(), name)?.expected };
            const expected = Object.fromEntries(changes.map(([field]) => [field, began[field]]));
            // A copy, since the store freezes what it holds.
            const value = JSON.parse(JSON.stringify({ ...Object.fromEntries(changes), expected }));
            dispatch(changes.length > 0 ? draftChanged({ name, value }) : draftDiscarded(name));
        };
        return form.watch(keep).unsubscribe;
    }, [dispatch, form, name, store]);
};

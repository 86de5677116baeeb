import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch, useStore } from 'react-redux';

import { checkFields } from '../../../common/rules';
import { draftDiscarded, selectDraft } from '../store/draftsSlice';

import { useFormDraft } from './useFormDraft';

const toErrors = (problems) =>
    Object.fromEntries(
        Object.entries(problems).map(([name, problem]) => [name, { type: problem.code, problem }])
    );

/**
 * A react-hook-form form that is checked by the shared `fields`, then by `findProblems(values)`.
 * `onSubmit` gets the cleaned values; what it throws shows beside its field, or as `failure`.
 * With a `draftName`, what is typed outlives the screen and a restart until it is submitted.
 */
export const useCheckedForm = ({ fields, findProblems, defaultValues, draftName, onSubmit }) => {
    const store = useStore();
    const dispatch = useDispatch();
    const [failure, setFailure] = useState(null);
    const [isDone, setDone] = useState(false);
    const draft = selectDraft(store.getState(), draftName);
    const { expected: _, ...typed } = draft ?? {};
    const [isResumed, setResumed] = useState(Boolean(draft));
    const isBusy = useRef(false);

    const form = useForm({
        defaultValues: { ...defaultValues, ...typed },
        resolver: (input) => {
            const { values, problems = findProblems?.(values) } = checkFields(fields, input);
            return problems ? { values: {}, errors: toErrors(problems) } : { values, errors: {} };
        },
    });

    useFormDraft(form, draftName, defaultValues);

    const startOver = () => {
        form.reset(defaultValues);
        setResumed(false);
    };

    const send = async (values) => {
        try {
            await onSubmit(values);
            if (draftName) dispatch(draftDiscarded(draftName));
            setResumed(false);
            setDone(true);
        } catch (error) {
            const errors = Object.entries(toErrors(error.fields ?? {}));
            const shown = errors.filter(([name]) => name in defaultValues);
            shown.forEach(([name, fieldError]) => form.setError(name, fieldError));
            if (shown.length === 0) setFailure(error);
        }
    };

    const submit = async () => {
        if (isBusy.current) return;
        isBusy.current = true;
        setFailure(null);
        await form.handleSubmit(send)();
        isBusy.current = false;
    };

    const { isSubmitting } = form.formState;
    return {
        ...form,
        draftName,
        original: defaultValues,
        submit,
        startOver,
        failure,
        isDone,
        isResumed,
        isSubmitting,
    };
};

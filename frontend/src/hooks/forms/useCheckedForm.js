import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useStore } from 'react-redux';

import { checkFields } from '../../../../common/rules';
import { selectDraft } from '../../store/draftsSlice';
import { useThemeHold } from '../useThemeHold';

import { useFormDraft } from './useFormDraft';
import { useSubmission } from './useSubmission';

const toErrors = (problems) =>
    Object.fromEntries(
        Object.entries(problems).map(([name, problem]) => [name, { type: problem.code, problem }])
    );

/**
 * A react-hook-form form that is checked by the shared `fields`, then by `findProblems(values)`.
 * `onSubmit` gets the cleaned values; what it throws shows beside its field, or as `failure`.
 * With a `draftName`, what is typed outlives the screen and a restart until it is submitted, and
 * `onSubmit` also gets `began`, for `toEdit`: what the changed fields held when typing began, or
 * the other editor's version once a save has been refused with it.
 */
export const useCheckedForm = ({
    fields,
    findProblems,
    defaultValues,
    draftName,
    anchor,
    onSubmit,
}) => {
    const store = useStore();
    const [failure, setFailure] = useState(null);
    const [isDone, setDone] = useState(false);
    const [refusedWith, setRefusedWith] = useState(null);
    const isBusy = useRef(false);
    const getDraft = () => selectDraft(store.getState(), draftName);
    const { expected: _, ...typed } = getDraft() ?? {};
    const [isResumed, setResumed] = useState(Boolean(getDraft()));

    const form = useForm({
        defaultValues: { ...defaultValues, ...typed },
        resolver: (input) => {
            const { values, problems = findProblems?.(values) } = checkFields(fields, input);
            return problems ? { values: {}, errors: toErrors(problems) } : { values, errors: {} };
        },
    });

    useFormDraft(form, draftName, defaultValues, anchor);
    useThemeHold(!draftName && form.formState.isDirty);

    const startOver = () => {
        form.reset(defaultValues);
        setResumed(false);
        setRefusedWith(null);
        setFailure(null);
    };

    const { isFollowing, start } = useSubmission(draftName, {
        onSent: () => {
            setResumed(false);
            setRefusedWith(null);
            setDone(true);
        },
        onFailed: (error) => {
            if (error.current) setRefusedWith(error.current);
            const errors = Object.entries(toErrors(error.fields ?? {}));
            const shown = errors.filter(([name]) => name in defaultValues);
            shown.forEach(([name, fieldError]) => form.setError(name, fieldError));
            if (shown.length === 0 && error.code !== 'cancelled') setFailure(error);
        },
    });

    const send = (values) =>
        start(async () => onSubmit(values, { ...getDraft()?.expected, ...refusedWith }));

    const submit = async () => {
        if (isBusy.current || isFollowing) return;
        isBusy.current = true;
        setFailure(null);
        await form.handleSubmit(send)();
        isBusy.current = false;
    };

    return {
        ...form,
        draftName,
        original: defaultValues,
        submit,
        startOver,
        failure,
        isDone,
        isResumed,
        isSubmitting: form.formState.isSubmitting || isFollowing,
    };
};

import { useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { keepUndoable, readSelection } from '../../services/device/textSelection';
import { breakLine } from '../../utils/formatting/lines';
import { toMarkdownBody } from '../../utils/formatting/plainBodies';

import { switchToMarkdown } from './useNewsForm';

const AT_END = { start: Infinity, end: Infinity };

/**
 * Follows the selection in whichever body of a news form was last in use. `body` is that one as
 * Markdown, `apply(change)` rewrites it, and `getFieldProps(name)` connects a body's field.
 */
export const useFormatting = (form) => {
    const [name, setName] = useState('body');
    const [isFocused, setFocused] = useState(false);
    const [reported, setReported] = useState({});
    // Only until the field reports back: a selection that stays set fights the keyboard.
    const [placed, setPlaced] = useState(null);
    const elements = useRef({});
    const [text, format] = useWatch({ control: form.control, name: [name, 'format'] });

    const toBody = ({ start, end } = AT_END) => {
        const body = { text, start: Math.min(start, text.length), end: Math.min(end, text.length) };
        return format === 'markdown' ? body : toMarkdownBody(body);
    };
    const readNow = () => readSelection(elements.current[name], reported[name]);
    const select = (field, selection) =>
        setReported((before) => ({ ...before, [field]: selection }));

    const setText = (field, value) =>
        form.setValue(field, value, { shouldValidate: form.formState.isSubmitted });

    const put = ({ text: written, start, end }) => {
        keepUndoable(elements.current[name], written);
        setText(name, written);
        select(name, { start, end });
        setPlaced({ start, end });
    };

    const apply = (change) => {
        const changed = change(toBody(readNow()));
        if (format !== 'markdown') switchToMarkdown(form);
        put(changed);
        form.setFocus(name);
    };

    // The caret may be known from before the key was pressed, or only from after.
    const findContinued = (typed) => {
        const caret = readNow()?.start - 1;
        return [reported[name], { start: caret, end: caret }]
            .map((selection) => selection?.start >= 0 && breakLine(toBody(selection), typed))
            .find(Boolean);
    };

    const getFieldProps = (field) => ({
        selection: (field === name && placed) || undefined,
        onFocus: (event) => {
            elements.current[field] = event?.target;
            if (field !== name) setPlaced(null);
            setName(field);
            setFocused(true);
        },
        onBlur: () => setFocused(false),
        onSelectionChange: ({ nativeEvent }) => {
            select(field, nativeEvent.selection);
            setPlaced(null);
        },
        onChangeText: (typed) => {
            const continued = field === name && format === 'markdown' && findContinued(typed);
            if (continued) return put(continued);
            setText(field, typed);
            setPlaced(null);
        },
    });

    return {
        body: toBody(reported[name]),
        isFocused,
        readBody: () => toBody(readNow()),
        apply,
        getFieldProps,
        /** For when a body's field goes away. */
        release: () => setName('body'),
    };
};

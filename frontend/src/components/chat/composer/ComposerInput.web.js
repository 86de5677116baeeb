import { useLayoutEffect } from 'react';
import { TextInput } from 'react-native';

import { isTouchFirst } from '../../../services/device/interaction/pointer';

// Safari ends a composition before the Enter that confirms it arrives, and marks that key so.
const COMPOSING_KEY_CODE = 229;

/**
 * Grows with its text. On a desktop Enter sends, and Shift+Enter starts a new line. `takeKey(key)`
 * is asked first, and tells whether it has used the key.
 */
const ComposerInput = ({ ref, onSend, onEscape, takeKey, ...input }) => {
    useLayoutEffect(() => {
        const field = ref.current;
        const holder = field.parentElement.style;
        // The bar keeps its height while the field is measured, or the list above would scroll.
        holder.minHeight = `${field.parentElement.offsetHeight}px`;
        field.style.height = 'auto';
        if (input.value) field.style.height = `${field.scrollHeight}px`;
        holder.minHeight = '';
    }, [input.value, ref]);

    const followKey = (event) => {
        const { key, shiftKey, isComposing, keyCode } = event.nativeEvent;
        if (isComposing || keyCode === COMPOSING_KEY_CODE) return;
        if (!shiftKey && takeKey?.(key)) return event.preventDefault();
        if (key === 'Escape') onEscape?.();
        if (key !== 'Enter' || shiftKey || isTouchFirst()) return;
        event.preventDefault();
        onSend();
    };

    // Text that comes without keys, as from an input method, moves the caret with no select event.
    const reportCaret = ({ target: { selectionStart: start, selectionEnd: end } }) =>
        input.onSelectionChange?.({ nativeEvent: { selection: { start, end } } });

    return (
        <TextInput
            ref={ref}
            multiline
            rows={1}
            onKeyPress={followKey}
            onChange={reportCaret}
            {...input}
        />
    );
};

export default ComposerInput;

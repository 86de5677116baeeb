import { useLayoutEffect } from 'react';
import { TextInput } from 'react-native';

import { isTouchFirst } from '../../../services/device/interaction/pointer';

// Safari ends a composition before the Enter that confirms it arrives, and marks that key so.
const COMPOSING_KEY_CODE = 229;

/** Grows with its text. On a desktop Enter sends, and Shift+Enter starts a new line. */
const ComposerInput = ({ ref, onSend, onEscape, ...input }) => {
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
        if (key === 'Escape') onEscape?.();
        if (key !== 'Enter' || shiftKey || isTouchFirst()) return;
        event.preventDefault();
        onSend();
    };

    return <TextInput ref={ref} multiline rows={1} onKeyPress={followKey} {...input} />;
};

export default ComposerInput;

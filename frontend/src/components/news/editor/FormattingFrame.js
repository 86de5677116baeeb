import { createContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { colors } from '../../../constants/theme';
import { useFormatting } from '../../../hooks/news/useFormatting';
import { useIsKeyboardUp } from '../../../hooks/useIsKeyboardUp';
import { KEEPS_FOCUS } from '../../../services/device/textSelection';
import { styles } from '../../../styles/components/news/editor/FormattingFrameStyles';
import { hasBlock, toggleBlock } from '../../../utils/formatting/lines';
import { findLink, readLink } from '../../../utils/formatting/links';
import { hasMark, toggleMark } from '../../../utils/formatting/marks';
import GlyphButton from '../../ui/buttons/GlyphButton';
import { KeyboardDock } from '../../ui/keyboardViews';

import LinkSheet from './LinkSheet';

// `code` is the key that does it with Ctrl or Command, whatever the keyboard's language.
const TOOLS = [
    { name: 'heading', icon: 'format-title' },
    { name: 'bold', icon: 'format-bold', isMark: true, code: 'KeyB' },
    { name: 'italic', icon: 'format-italic', isMark: true, code: 'KeyI' },
    { name: 'bullets', icon: 'format-list-bulleted' },
    { name: 'numbers', icon: 'format-list-numbered' },
    { name: 'quote', icon: 'format-quote-close' },
    { name: 'link', icon: 'link-variant', code: 'KeyK' },
];

const isOn = (body, { name, isMark }) => {
    if (name === 'link') return Boolean(findLink(body));
    return (isMark ? hasMark : hasBlock)(body, name);
};

/** Gives `getFieldProps(name)` for a body's field, and `release()` for when the second one goes. */
export const Formatting = createContext(null);

/**
 * A news form with the toolbar for its bodies beneath it, where the keyboard cannot hide it. Once
 * the page `isPastBodies` it is hidden, or a stray tap would change text that is out of sight.
 */
const FormattingFrame = ({ form, isPastBodies, children }) => {
    const { t } = useTranslation();
    const { body, isFocused, readBody, apply, getFieldProps, release } = useFormatting(form);
    const [link, setLink] = useState(null);
    const isKeyboardUp = useIsKeyboardUp();
    const hasToolbar = isKeyboardUp ? isFocused : !isPastBodies;

    const runTool = ({ name, isMark }) => {
        if (form.isSubmitting) return;
        if (name === 'link') setLink(readLink(readBody()));
        else if (isMark) apply((now) => toggleMark(now, name, t('newsEditor.sample')));
        else apply((now) => toggleBlock(now, name));
    };

    const onKeyPress = (event) => {
        const { ctrlKey, metaKey, altKey, shiftKey, code } = event.nativeEvent;
        if (!(ctrlKey || metaKey) || altKey || shiftKey) return;
        const tool = TOOLS.find((each) => each.code === code);
        if (!tool) return;
        event.preventDefault();
        runTool(tool);
    };

    const renderTool = (tool) => {
        const isPressed = isOn(body, tool);
        return (
            <GlyphButton
                key={tool.name}
                icon={tool.icon}
                label={t(`newsEditor.tools.${tool.name}`)}
                aria-pressed={isPressed}
                accessibilityState={{ selected: isPressed }}
                color={isPressed ? colors.onPrimary : colors.text}
                disabled={form.isSubmitting}
                isRepeatable={tool.name !== 'link'}
                onPress={() => runTool(tool)}
                style={[styles.tool, isPressed && styles.pressed]}
            />
        );
    };

    return (
        <Formatting
            value={{ getFieldProps: (name) => ({ ...getFieldProps(name), onKeyPress }), release }}
        >
            {children}
            <KeyboardDock>
                {hasToolbar && (
                    <View
                        role="toolbar"
                        aria-label={t('newsEditor.formatting')}
                        style={styles.bar}
                        {...KEEPS_FOCUS}
                    >
                        {TOOLS.map(renderTool)}
                    </View>
                )}
            </KeyboardDock>
            {link && <LinkSheet link={link} onChange={apply} onClose={() => setLink(null)} />}
        </Formatting>
    );
};

export default FormattingFrame;

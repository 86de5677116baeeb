import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findTextDirection } from '../../../../../common/text';
import { colors } from '../../../constants/theme';
import { useMentionSuggestions } from '../../../hooks/chat/useMentionSuggestions';
import { useDirection } from '../../../hooks/useDirection';
import { isTouchFirst } from '../../../services/device/interaction/pointer';
import { getInputFlow } from '../../../services/device/interaction/textFlow';
import { styles } from '../../../styles/components/chat/attachments/CaptionBarStyles';
import { keepNamed } from '../../../utils/text/mentions';
import AppText from '../../ui/AppText';
import Tappable from '../../ui/buttons/Tappable';
import Glyph from '../../ui/Glyph';
import ComposerInput from '../composer/ComposerInput';
import MentionSuggestions, { describeSuggestions } from '../composer/MentionSuggestions';

/** The shown draft's caption, and the button that sends all `count` of them. */
const CaptionBar = ({ draft, count, onChange, onSend }) => {
    const { t } = useTranslation();
    const layoutDirection = useDirection();
    const input = useRef(null);
    // On phones `draft` comes through a portal, a render late, and a late value resets the field.
    const [typed, setTyped] = useState(draft);
    const { caption, mentions = [] } = typed.id === draft.id ? typed : draft;
    const flow = getInputFlow(findTextDirection(caption) ?? layoutDirection);

    // A frame late, so that the overlay first notes where to return the focus when it closes.
    useEffect(() => {
        if (isTouchFirst()) return;
        const frame = requestAnimationFrame(() => input.current?.focus());
        return () => cancelAnimationFrame(frame);
    }, []);

    const suggestions = useMentionSuggestions(caption, mentions, (text, added) => {
        const written = { caption: text, mentions: keepNamed(text, [...mentions, ...added]) };
        setTyped({ id: draft.id, ...written });
        onChange(written);
    });

    return (
        <View>
            {suggestions.people.length > 0 && (
                <View style={styles.suggestions}>
                    <MentionSuggestions suggestions={suggestions} />
                </View>
            )}
            <View style={styles.bar}>
                <View style={styles.field}>
                    <ComposerInput
                        {...flow}
                        {...suggestions.fieldProps}
                        {...describeSuggestions(suggestions)}
                        ref={input}
                        onSend={onSend}
                        aria-label={t('attachments.preview.caption')}
                        placeholder={t('attachments.preview.addCaption')}
                        placeholderTextColor={colors.textMuted}
                        value={caption}
                        style={[styles.input, flow.style]}
                    />
                </View>
                <View>
                    <Tappable
                        aria-label={t('attachments.preview.send')}
                        disabled={count === 0}
                        onPress={onSend}
                        style={styles.send}
                    >
                        <Glyph name="send" size={22} color={colors.onPrimary} />
                    </Tappable>
                    {count > 1 && (
                        <AppText variant="caption" tone="primary" isCentred style={styles.count}>
                            {count}
                        </AppText>
                    )}
                </View>
            </View>
        </View>
    );
};

export default CaptionBar;

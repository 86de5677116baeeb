import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findTextDirection } from '../../../../../common/text';
import { colors } from '../../../constants/theme';
import { useDirection } from '../../../hooks/useDirection';
import { isTouchFirst } from '../../../services/device/interaction/pointer';
import { getInputFlow } from '../../../services/device/interaction/textFlow';
import { styles } from '../../../styles/components/chat/attachments/CaptionBarStyles';
import AppText from '../../ui/AppText';
import Tappable from '../../ui/buttons/Tappable';
import Glyph from '../../ui/Glyph';
import ComposerInput from '../composer/ComposerInput';

/** The shown draft's caption, and the button that sends all `count` of them. */
const CaptionBar = ({ draft, count, onChange, onSend }) => {
    const { t } = useTranslation();
    const layoutDirection = useDirection();
    const input = useRef(null);
    // On phones `draft` comes through a portal, a render late, and a late value resets the field.
    const [typed, setTyped] = useState(draft);
    const { caption } = typed.id === draft.id ? typed : draft;
    const flow = getInputFlow(findTextDirection(caption) ?? layoutDirection);

    // A frame late, so that the overlay first notes where to return the focus when it closes.
    useEffect(() => {
        if (isTouchFirst()) return;
        const frame = requestAnimationFrame(() => input.current?.focus());
        return () => cancelAnimationFrame(frame);
    }, []);

    const change = (text) => {
        setTyped({ id: draft.id, caption: text });
        onChange(text);
    };

    return (
        <View style={styles.bar}>
            <View style={styles.field}>
                <ComposerInput
                    {...flow}
                    ref={input}
                    onSend={onSend}
                    aria-label={t('attachments.preview.caption')}
                    placeholder={t('attachments.preview.addCaption')}
                    placeholderTextColor={colors.textMuted}
                    value={caption}
                    onChangeText={change}
                    style={[styles.input, flow.style]}
                />
            </View>
            <Tappable
                aria-label={t('attachments.preview.send')}
                disabled={count === 0}
                onPress={onSend}
                style={styles.send}
            >
                <Glyph name="send" size={22} color={colors.onPrimary} />
                {count > 1 && (
                    <AppText variant="caption" tone="primary" isCentred style={styles.count}>
                        {count}
                    </AppText>
                )}
            </Tappable>
        </View>
    );
};

export default CaptionBar;

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { KIND_ICONS } from '../../constants/messageKinds';
import { colors } from '../../constants/theme';
import { styles } from '../../styles/components/chat/MessageQuoteStyles';
import { isolate } from '../../utils/bidi';
import { displayFileName } from '../../utils/fileNames';
import { getSenderName } from '../../utils/roomLayout';
import AppText from '../ui/AppText';
import Glyph from '../ui/Glyph';
import WrittenText from '../ui/WrittenText';

const summarise = (t, { deletedAt, isBlocked, type, text }) => {
    if (deletedAt) return { icon: 'cancel', words: t('chat.removed') };
    if (isBlocked) return { icon: 'eye-off-outline', words: t('chat.blocked') };
    if (type === 'text') return { words: text };
    const words = text && type === 'file' ? displayFileName(text) : text;
    return { icon: KIND_ICONS[type], words: words ?? t(`chat.kinds.${type}`) };
};

/** A message in brief. `quote` has the shape of a `replyTo`; `title` replaces the sender's name. */
const MessageQuote = ({ quote, title, isOnNavy, style }) => {
    const { t } = useTranslation();
    const { icon, words } = summarise(t, quote);
    return (
        <View style={[styles.quote, isOnNavy && styles.onNavy, style]}>
            {!quote.isBlocked && (
                <AppText variant="label" tone={isOnNavy ? 'inverse' : 'primary'} numberOfLines={1}>
                    {title ?? isolate(getSenderName(t, quote))}
                </AppText>
            )}
            <View style={styles.line}>
                {icon && (
                    <Glyph
                        name={icon}
                        size={16}
                        color={isOnNavy ? colors.onPrimaryMuted : colors.textMuted}
                    />
                )}
                <WrittenText
                    text={words.replace(/\s+/g, ' ')}
                    variant="small"
                    tone={isOnNavy ? 'inverseMuted' : 'muted'}
                    numberOfLines={1}
                    style={styles.words}
                />
            </View>
        </View>
    );
};

export default MessageQuote;

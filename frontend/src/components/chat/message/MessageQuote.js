import { View } from 'react-native';

import { colors } from '../../../constants/theme';
import { useRowTranslation } from '../../../hooks/chat/useRowTranslation';
import { styles } from '../../../styles/components/chat/message/MessageQuoteStyles';
import { summariseQuote } from '../../../utils/chat/quoteSummary';
import PersonName from '../../accounts/PersonName';
import AppText from '../../ui/AppText';
import Glyph from '../../ui/Glyph';
import WrittenText from '../../ui/WrittenText';

import QuotedPicture from './QuotedPicture';

/** A message in brief. `quote` has the shape of a `replyTo`; `phrase` is PersonName's, and a `title` replaces the name. */
const MessageQuote = ({ quote, phrase, title, isOnNavy, style }) => {
    const { t } = useRowTranslation();
    const { icon, words } = summariseQuote(t, quote);
    return (
        <View style={[styles.quote, isOnNavy && styles.onNavy, style]}>
            <View style={styles.lines}>
                {title && (
                    <AppText variant="label" tone="primary" numberOfLines={1}>
                        {title}
                    </AppText>
                )}
                {!title && !quote.isBlocked && (
                    <PersonName
                        person={quote.sender}
                        phrase={phrase}
                        tone={isOnNavy ? 'inverse' : 'primary'}
                    />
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
            <QuotedPicture quote={quote} />
        </View>
    );
};

export default MessageQuote;

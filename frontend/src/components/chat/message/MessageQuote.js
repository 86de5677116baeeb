import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { colors } from '../../../constants/theme';
import { useRowTranslation } from '../../../hooks/chat/useRowTranslation';
import { summariseQuote } from '../../../store/room/quoteSummary';
import { selectRowById } from '../../../store/room/roomSelectors';
import { styles } from '../../../styles/components/chat/message/MessageQuoteStyles';
import { isPictured } from '../../../utils/chat/albums';
import PersonName from '../../accounts/PersonName';
import AppText from '../../ui/AppText';
import Glyph from '../../ui/Glyph';
import WrittenText from '../../ui/WrittenText';
import { Thumbnail } from '../albums/MediaTile';
import LinkCard from '../links/LinkCard';

/** Shows which photo or video a quote means. A quote has no media, so its message must be loaded. */
export const QuotedPicture = ({ quote }) => {
    const isWanted = isPictured(quote) && !quote.isBlocked && !quote.deletedAt;
    const row = useSelector((state) => isWanted && selectRowById(state, quote.id));
    if (!row) return null;
    return (
        <View aria-hidden testID="quoted-picture" style={styles.picture}>
            <Thumbnail row={row} />
        </View>
    );
};

const Line = ({ content, words, tone, style }) => (
    <WrittenText
        text={(content?.title ?? words).replace(/\s+/g, ' ')}
        variant="small"
        tone={tone}
        numberOfLines={1}
        style={style}
    />
);

/** What `summariseQuote` gave, on one line. A `link` shows its title once the device has that. */
export const QuotedWords = (summary) =>
    summary.link ? <LinkCard Face={Line} {...summary} /> : <Line {...summary} />;

/** A message in brief. `quote` has the shape of a `replyTo`; `phrase` is PersonName's, and a `title` replaces the name. */
const MessageQuote = ({ quote, phrase, title, isOnNavy, style }) => {
    const { t } = useRowTranslation();
    const { icon, ...summary } = summariseQuote(t, quote);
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
                    <QuotedWords
                        {...summary}
                        tone={isOnNavy ? 'inverseMuted' : 'muted'}
                        style={styles.words}
                    />
                </View>
            </View>
            <QuotedPicture quote={quote} />
        </View>
    );
};

export default MessageQuote;

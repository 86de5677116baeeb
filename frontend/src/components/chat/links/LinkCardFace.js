import { PixelRatio, View } from 'react-native';

import { colors } from '../../../constants/theme';
import { useRowTranslation } from '../../../hooks/chat/useRowTranslation';
import { useForumLink } from '../../../hooks/useForumLink';
import {
    COVER_WIDTH,
    getCardHeight,
    styles,
    WIDEST_CARD,
} from '../../../styles/components/chat/links/LinkCardStyles';
import CoverPicture from '../../news/CoverPicture';
import AppText from '../../ui/AppText';
import Tappable from '../../ui/buttons/Tappable';
import Glyph from '../../ui/Glyph';
import WrittenText from '../../ui/WrittenText';

const ICONS = { news: 'newspaper-variant-outline', gathering: 'calendar-outline' };

/**
 * `content` is `{ title, facts, cover, focus }`, once the device has it. The card's size never depends
 * on that, so the list stays still when it comes, changes or goes.
 */
const LinkCardFace = ({ link, content, isKnown, width, onLongPress }) => {
    const { t } = useRowTranslation();
    const linkProps = useForumLink(link);
    const { kind } = link;
    const height = getCardHeight(PixelRatio.getFontScale());
    const {
        title,
        facts = [],
        cover,
        focus,
    } = content ?? {
        title: t(`links.${kind}.${isKnown ? 'unavailable' : 'unread'}`),
    };

    return (
        <Tappable
            {...linkProps}
            testID="link-card"
            aria-label={[title, ...facts].join(t('links.separator'))}
            onLongPress={onLongPress}
            style={[styles.card, { height, width: Math.min(width, WIDEST_CARD) }]}
        >
            {cover ? (
                <CoverPicture
                    media={cover}
                    focus={focus}
                    shape={COVER_WIDTH / height}
                    style={styles.cover}
                />
            ) : (
                <View style={[styles.cover, styles.blank]}>
                    <Glyph name={ICONS[kind]} size={28} color={colors.primary} />
                </View>
            )}
            <View style={styles.texts}>
                <WrittenText
                    text={title}
                    variant={content ? 'label' : 'small'}
                    tone={content ? 'normal' : 'muted'}
                    numberOfLines={facts.length > 1 ? 2 : 3}
                />
                {facts.map((fact, index) => (
                    <AppText key={index} variant="caption" tone="muted" numberOfLines={1}>
                        {fact}
                    </AppText>
                ))}
            </View>
        </Tappable>
    );
};

export default LinkCardFace;

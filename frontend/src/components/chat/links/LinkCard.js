import { PixelRatio, View } from 'react-native';
import { useSelector } from 'react-redux';

import { pickVersion } from '../../../../../common/newsVersions';
import { LINK_ICONS } from '../../../constants/messageKinds';
import { colors } from '../../../constants/theme';
import { useRowTranslation } from '../../../hooks/chat/useRowTranslation';
import { useDates } from '../../../hooks/useDates';
import { useForumLink } from '../../../hooks/useForumLink';
import { useLanguage } from '../../../hooks/useLanguage';
import { useList } from '../../../hooks/useList';
import { gatheringList, linkedGatherings } from '../../../store/gatherings/gatheringLists';
import { selectItem } from '../../../store/lists/listsApi';
import { linkedNews, newsList } from '../../../store/news/newsList';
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
                    <Glyph name={LINK_ICONS[kind]} size={28} color={colors.primary} />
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

/** An item of the tab's `list`. Only one that is not there is read, through the list `byId`. */
const useLinkedItem = (list, byId, id) => {
    const listed = useSelector((state) => selectItem(state, list, id));
    const isListRead = useSelector((state) => Boolean(list.endpoint.select()(state).data));
    const linked = useList(byId, id, { skip: Boolean(listed) || !isListRead });
    const item = listed ?? linked.items[0];
    return { item, isKnown: Boolean(item) || linked.isLoaded };
};

const NewsLinkCard = ({ Face, ...face }) => {
    const language = useLanguage();
    const dates = useDates();
    const { item, isKnown } = useLinkedItem(newsList, linkedNews, face.link.id);
    // An editor can read a scheduled item, but sees in the room what the members see.
    const content =
        item && !item.publishAt
            ? {
                  title: pickVersion(item, language).title,
                  facts: [dates.day(item.publishedAt)],
                  cover: item.images[0],
                  focus: item.coverFocus,
              }
            : null;
    return <Face {...face} content={content} isKnown={isKnown} />;
};

const GatheringLinkCard = ({ Face, ...face }) => {
    const { t } = useRowTranslation();
    const dates = useDates();
    const { item, isKnown } = useLinkedItem(gatheringList, linkedGatherings, face.link.id);
    const content = item && {
        title: item.title,
        facts: [
            item.status === 'cancelled'
                ? t('gatherings.cancelled')
                : t('common.dayAndTime', {
                      day: dates.pattern(item.startsAt, 'd MMM yyyy'),
                      time: dates.time(item.startsAt),
                  }),
            item.placeName,
        ],
        cover: item.cover,
    };
    return <Face {...face} content={content} isKnown={isKnown} />;
};

const CARDS = { news: NewsLinkCard, gathering: GatheringLinkCard };

/** One of the forum's own news items or gatherings, which a message links to, drawn by `Face`. */
const LinkCard = ({ Face = LinkCardFace, ...face }) => {
    const Card = CARDS[face.link.kind];
    return <Card Face={Face} {...face} />;
};

export default LinkCard;

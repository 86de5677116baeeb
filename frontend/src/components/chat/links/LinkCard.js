import { pickVersion } from '../../../../../common/newsVersions';
import { useLinkedItem } from '../../../hooks/chat/useLinkedItem';
import { useRowTranslation } from '../../../hooks/chat/useRowTranslation';
import { useDates } from '../../../hooks/useDates';
import { useLanguage } from '../../../hooks/useLanguage';
import { gatheringList, linkedGatherings } from '../../../store/gatherings/gatheringLists';
import { linkedNews, newsList } from '../../../store/news/newsList';

import LinkCardFace from './LinkCardFace';

const NewsLinkCard = (face) => {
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
    return <LinkCardFace {...face} content={content} isKnown={isKnown} />;
};

const GatheringLinkCard = (face) => {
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
    return <LinkCardFace {...face} content={content} isKnown={isKnown} />;
};

/** One of the forum's own news items or gatherings, which a message links to. */
const LinkCard = (face) =>
    face.link.kind === 'news' ? <NewsLinkCard {...face} /> : <GatheringLinkCard {...face} />;

export default LinkCard;

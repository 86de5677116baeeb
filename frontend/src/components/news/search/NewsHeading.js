import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { colors } from '../../../constants/theme';
import { useNotices } from '../../../hooks/useNotices';
import { selectUnreadNews } from '../../../store/news/unreadNews';
import { queueNewsReading } from '../../../store/room/outbox/outboxTask';
import TabHeading from '../../common/TabHeading';
import RefreshButton from '../../lists/RefreshButton';
import SearchField from '../../lists/SearchField';
import GlyphButton from '../../ui/buttons/GlyphButton';
import CardGap from '../../ui/CardGap';

/** Clears only what this device knows of, so an item that came while it was offline stays unread. */
const MarkAllReadButton = () => {
    const { t } = useTranslation();
    const { attempt } = useNotices();
    const [newest] = useSelector(selectUnreadNews);
    if (!newest) return null;

    const markAll = () =>
        attempt(queueNewsReading({ upTo: newest.publishedAt }), t('news.allRead'));
    return (
        <GlyphButton
            icon="check-all"
            color={colors.primary}
            label={t('news.markAllRead')}
            onPress={markAll}
        />
    );
};

/** `search` is the text in the field, or null while that is closed. */
const NewsHeading = ({ search, onSearch, onRefresh }) => {
    const { t } = useTranslation();
    const close = useCallback(() => onSearch(null), [onSearch]);

    if (search !== null) {
        const field = (
            <SearchField
                hint={t('newsSearch.hint')}
                value={search}
                onChange={onSearch}
                onClose={close}
            />
        );
        return (
            <TabHeading actions={field}>
                <CardGap />
            </TabHeading>
        );
    }
    const buttons = (
        <>
            <MarkAllReadButton />
            <GlyphButton
                icon="magnify"
                color={colors.primary}
                label={t('chat.search')}
                onPress={() => onSearch('')}
            />
            <RefreshButton onRefresh={onRefresh} />
        </>
    );
    return <TabHeading title={t('common.tabs.news')} actions={buttons} />;
};

export default NewsHeading;

import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../constants/theme';
import TabHeading from '../../common/TabHeading';
import RefreshButton from '../../lists/RefreshButton';
import SearchField from '../../lists/SearchField';
import GlyphButton from '../../ui/buttons/GlyphButton';
import CardGap from '../../ui/CardGap';
import MarkAllReadButton from '../MarkAllReadButton';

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

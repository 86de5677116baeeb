import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { useNewsSearch } from '../../../hooks/news/useNewsSearch';
import { styles } from '../../../styles/screens/news/NewsListScreenStyles';
import ListFoot from '../../lists/ListFoot';
import ListPlaceholder from '../../lists/ListPlaceholder';
import Callout from '../../ui/Callout';

const NewsResults = ({ query, renderCard }) => {
    const { t } = useTranslation();
    const { items, isPartial, ...results } = useNewsSearch(query);

    return (
        <FlatList
            testID="news-results"
            data={items}
            renderItem={renderCard}
            initialNumToRender={5}
            windowSize={7}
            keyboardShouldPersistTaps="handled"
            onEndReached={results.hasMore ? results.loadMore : undefined}
            ListHeaderComponent={
                isPartial && items.length > 0 ? (
                    <Callout text={t('chat.partialResults')} style={styles.offer} />
                ) : null
            }
            ListEmptyComponent={
                <ListPlaceholder
                    isLoading={results.isLoading}
                    failure={results.failure}
                    onRetry={results.retry}
                    icon="text-search"
                    title={t('chat.noMatches')}
                    help={t('newsSearch.noMatchesHelp')}
                />
            }
            ListFooterComponent={<ListFoot list={results} />}
            contentContainerStyle={styles.content}
        />
    );
};

export default NewsResults;

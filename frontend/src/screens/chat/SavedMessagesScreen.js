import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';

import MessageSheets from '../../components/chat/actions/MessageSheets';
import FilterChips from '../../components/chat/list/FilterChips';
import MessageMediaHost from '../../components/chat/media/MessageMediaHost';
import SavedCard from '../../components/chat/message/SavedCard';
import ConnectionStrip from '../../components/common/ConnectionStrip';
import ListPlaceholder from '../../components/lists/ListPlaceholder';
import CardGap from '../../components/ui/CardGap';
import { KIND_ICONS } from '../../constants/messageKinds';
import { useSavedRows } from '../../hooks/chat/useSavedRows';
import { getContentWidth } from '../../styles/components/chat/message/SavedCardStyles';
import { styles } from '../../styles/screens/chat/SavedMessagesScreenStyles';
import { openInTab } from '../../utils/routes';

const SavedMessagesScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const [filter, setFilter] = useState('all');
    const { rows, ...saved } = useSavedRows(filter);
    const contentWidth = getContentWidth(useWindowDimensions().width);
    const sheets = useRef(null);

    const handlers = useMemo(
        () => ({
            openActions: (row) => sheets.current.open(row),
            jumpTo: (seq) => openInTab(navigation, 'chat', 'generalRoom', { seq }),
        }),
        [navigation]
    );

    return (
        <>
            <View style={styles.filters}>
                <FilterChips filter={filter} onChange={setFilter} />
            </View>
            <ConnectionStrip />
            <MessageMediaHost rows={rows}>
                <FlatList
                    key={filter}
                    data={rows}
                    renderItem={({ item }) => (
                        <SavedCard row={item} contentWidth={contentWidth} handlers={handlers} />
                    )}
                    contentContainerStyle={styles.list}
                    ItemSeparatorComponent={CardGap}
                    onEndReached={saved.loadMore}
                    ListFooterComponent={
                        (rows.length === 0 || saved.isLoading || saved.failure) && (
                            <ListPlaceholder
                                list={saved}
                                icon={filter === 'all' ? 'bookmark-outline' : KIND_ICONS[filter]}
                                title={t(`chat.noneSaved.${filter}`)}
                                help={t('chat.noneSavedHelp')}
                            />
                        )
                    }
                />
            </MessageMediaHost>
            <MessageSheets ref={sheets} />
        </>
    );
};

export default SavedMessagesScreen;

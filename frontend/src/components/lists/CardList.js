import { FlatList } from 'react-native';

import { styles } from '../../styles/components/lists/CardListStyles';
import CardGap from '../ui/CardGap';

import ListFoot from './ListFoot';
import ListPlaceholder from './ListPlaceholder';

/** A FlatList of the cards of a `useList` list, page after page. `empty` is BlankSlate's props. */
const CardList = ({ list, empty, ...rest }) => (
    <FlatList
        data={list.items}
        contentContainerStyle={styles.list}
        ItemSeparatorComponent={CardGap}
        keyboardShouldPersistTaps="handled"
        onEndReached={list.hasMore ? list.loadMore : undefined}
        ListFooterComponent={<ListFoot list={list} />}
        ListEmptyComponent={<ListPlaceholder list={list} {...empty} />}
        {...rest}
    />
);

export default CardList;

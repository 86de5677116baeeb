import { FlatList } from 'react-native';

import { colors } from '../../constants/theme';
import { useBusyAction } from '../../hooks/useBusyAction';

import PullToRefresh from './PullToRefresh';

/** A FlatList that is pulled down to run `onRefresh`, which gives a promise. */
const RefreshableList = ({ onRefresh, ...list }) => {
    const [isRefreshing, refresh] = useBusyAction(() => onRefresh());
    return (
        <FlatList
            {...list}
            refreshControl={
                <PullToRefresh
                    refreshing={isRefreshing}
                    onRefresh={refresh}
                    tintColor={colors.primary}
                    colors={[colors.primary]}
                />
            }
        />
    );
};

export default RefreshableList;

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { styles } from '../../styles/components/lists/ListFootStyles';
import { describeFailure } from '../../utils/failures';
import AppText from '../ui/AppText';
import PillButton from '../ui/buttons/PillButton';

/** Asks for the next page of a `useList` list. One that is too short to scroll has no other way. */
const ListFoot = ({ list: { hasMore, isLoadingMore, moreFailure, loadMore }, label }) => {
    const { t } = useTranslation();
    if (!hasMore) return null;
    return (
        <View style={styles.foot}>
            {moreFailure && (
                <AppText role="alert" variant="small" tone="muted" isCentred>
                    {describeFailure(t, moreFailure)}
                </AppText>
            )}
            <PillButton
                look="plain"
                label={label ?? t('common.showMore')}
                isBusy={isLoadingMore}
                onPress={loadMore}
            />
        </View>
    );
};

export default ListFoot;

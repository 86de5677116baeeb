import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { styles } from '../../styles/components/lists/ListFootStyles';
import { describeFailure } from '../../utils/failures';
import AppText from '../ui/AppText';
import PillButton from '../ui/buttons/PillButton';
import Spinner from '../ui/Spinner';

/** Shows that a `useList` list has a next page. With a `label`, a button asks for that page. */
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
            {label || moreFailure ? (
                <PillButton
                    look="plain"
                    label={label ?? t('common.tryAgain')}
                    isBusy={isLoadingMore}
                    onPress={loadMore}
                />
            ) : (
                <Spinner />
            )}
        </View>
    );
};

export default ListFoot;

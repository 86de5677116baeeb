import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { styles } from '../../styles/screens/news/NewsListScreenStyles';
import { describeFailure } from '../../utils/failures';
import AppText from '../ui/AppText';
import PillButton from '../ui/buttons/PillButton';
import Spinner from '../ui/Spinner';

/** Stands where the older news is about to appear. */
const NewsListFoot = ({ failure, onRetry }) => {
    const { t } = useTranslation();
    return (
        <View style={styles.foot}>
            {failure ? (
                <>
                    <AppText variant="small" tone="muted" isCentred>
                        {describeFailure(t, failure)}
                    </AppText>
                    <PillButton look="plain" label={t('news.loadOlder')} onPress={onRetry} />
                </>
            ) : (
                <Spinner />
            )}
        </View>
    );
};

export default NewsListFoot;

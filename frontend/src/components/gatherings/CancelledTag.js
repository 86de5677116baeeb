import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { styles } from '../../styles/components/gatherings/CancelledTagStyles';
import AppText from '../ui/AppText';

const CancelledTag = () => (
    <View style={styles.tag}>
        <AppText variant="label" tone="error">
            {useTranslation().t('gatherings.cancelled')}
        </AppText>
    </View>
);

export default CancelledTag;

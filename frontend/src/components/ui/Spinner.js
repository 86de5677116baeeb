import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { colors } from '../../constants/theme';

const Spinner = (props) => {
    const { t } = useTranslation();
    return <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} {...props} />;
};

export default Spinner;

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import PillButton from '../ui/buttons/PillButton';

/** Leads from a screen that a mailed link opened to the app's first screen. */
const LeaveLinkButton = (props) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const leave = () =>
        navigation.reset({ routes: [{ name: navigation.getState().routeNames[0] }] });
    return <PillButton label={t('auth.openForum')} onPress={leave} {...props} />;
};

export default LeaveLinkButton;

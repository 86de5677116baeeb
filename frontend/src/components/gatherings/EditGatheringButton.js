import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { SCREENS, TABS } from '../../constants/screens';
import { selectIsEditor } from '../../store/account/accountSlice';
import { styles } from '../../styles/components/gatherings/EditGatheringButtonStyles';
import { isolate } from '../../utils/text/bidi';
import GlyphButton from '../ui/buttons/GlyphButton';

const EditGatheringButton = ({ gathering: { id, title } }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    if (!useSelector(selectIsEditor)) return null;
    // By way of its tab, since an album also opens from the news.
    const edit = () =>
        navigation.navigate(TABS.gathering, {
            screen: SCREENS.gatheringEditor,
            params: { id },
            initial: false,
        });
    return (
        <GlyphButton
            icon="pencil-outline"
            label={t('gatherings.editNamed', { title: isolate(title) })}
            onPress={edit}
            style={styles.button}
        />
    );
};

export default EditGatheringButton;

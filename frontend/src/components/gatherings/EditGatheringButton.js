import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { SCREENS } from '../../constants/screens';
import { selectIsEditor } from '../../store/account/accountSlice';
import { styles } from '../../styles/components/gatherings/EditGatheringButtonStyles';
import { isolate } from '../../utils/text/bidi';
import GlyphButton from '../ui/buttons/GlyphButton';

const EditGatheringButton = ({ gathering: { id, title } }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    if (!useSelector(selectIsEditor)) return null;
    return (
        <GlyphButton
            icon="pencil-outline"
            label={t('gatherings.editNamed', { title: isolate(title) })}
            onPress={() => navigation.navigate(SCREENS.gatheringEditor, { id })}
            style={styles.button}
        />
    );
};

export default EditGatheringButton;

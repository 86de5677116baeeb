import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectIsEditor } from '../../store/account/accountSlice';
import { styles } from '../../styles/components/gatherings/EditGatheringButtonStyles';
import { openInTab } from '../../utils/routes';
import { isolate } from '../../utils/text/bidi';
import GlyphButton from '../ui/buttons/GlyphButton';

const EditGatheringButton = ({ gathering: { id, title } }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    if (!useSelector(selectIsEditor)) return null;
    // By way of its tab, since an album also opens from the news.
    const edit = () => openInTab(navigation, 'gathering', 'gatheringEditor', { id });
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

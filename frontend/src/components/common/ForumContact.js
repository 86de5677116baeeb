import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectForum } from '../../store/forumSlice';
import { styles } from '../../styles/components/common/ForumContactStyles';
import AppText from '../ui/AppText';

import LinkedText from './LinkedText';

const ForumContact = ({ isCentred, isLabelHidden, variant }) => {
    const { t } = useTranslation();
    const { contact } = useSelector(selectForum);
    return (
        contact && (
            <View style={[styles.contact, isCentred && styles.centred]}>
                {!isLabelHidden && <AppText variant="label">{t('more.contact')}</AppText>}
                <LinkedText selectable text={contact} variant={variant} isCentred={isCentred} />
            </View>
        )
    );
};

export default ForumContact;

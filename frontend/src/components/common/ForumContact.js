import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectForum } from '../../store/forumSlice';
import AppText from '../ui/AppText';
import WrittenText from '../ui/WrittenText';

const ForumContact = () => {
    const { t } = useTranslation();
    const { contact } = useSelector(selectForum);
    return (
        contact && (
            <View>
                <AppText variant="label">{t('more.contact')}</AppText>
                <WrittenText selectable text={contact} />
            </View>
        )
    );
};

export default ForumContact;

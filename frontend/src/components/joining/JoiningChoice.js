import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useNotices } from '../../hooks/useNotices';
import { saveForum, selectForum } from '../../store/forumSlice';
import ChoiceRow from '../ui/inputs/ChoiceRow';

const CHOICES = { open: true, invited: false };

/** Whether anyone may register, or only the invited. A choice is saved at once. */
const JoiningChoice = () => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const { notifyFailure } = useNotices();
    const forum = useSelector(selectForum);
    return (
        <View role="radiogroup" aria-label={t('joining.whoJoins')}>
            {Object.entries(CHOICES).map(([id, registrationOpen]) => (
                <ChoiceRow
                    key={id}
                    label={t(`joining.choices.${id}`)}
                    hint={t(`joining.choices.${id}Hint`)}
                    isChosen={forum.registrationOpen === registrationOpen}
                    onPress={() => dispatch(saveForum({ registrationOpen })).catch(notifyFailure)}
                />
            ))}
        </View>
    );
};

export default JoiningChoice;

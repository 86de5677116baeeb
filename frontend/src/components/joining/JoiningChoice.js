import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useNotices } from '../../hooks/useNotices';
import { saveForum, selectForum } from '../../store/forumSlice';
import ChoiceRows from '../ui/inputs/ChoiceRows';

const CHOICES = { open: true, invited: false };

/** Whether anyone may register, or only the invited. A choice is saved at once. */
const JoiningChoice = () => {
    const { t } = useTranslation();
    const { attempt } = useNotices();
    const forum = useSelector(selectForum);
    const choices = Object.entries(CHOICES).map(([id, value]) => ({
        value,
        label: t(`joining.choices.${id}`),
        hint: t(`joining.choices.${id}Hint`),
    }));
    return (
        <ChoiceRows
            label={t('joining.whoJoins')}
            choices={choices}
            chosen={forum.registrationOpen}
            onChoose={(registrationOpen) => attempt(saveForum({ registrationOpen }))}
        />
    );
};

export default JoiningChoice;

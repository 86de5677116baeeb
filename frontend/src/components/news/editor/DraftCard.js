import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { clipText } from '../../../../../common/text';
import { SCREENS } from '../../../constants/screens';
import { useDraftPictures } from '../../../hooks/news/useDraftPictures';
import { useDates } from '../../../hooks/useDates';
import { useNotices } from '../../../hooks/useNotices';
import { deleteDraftWithUndo } from '../../../store/news/draftList';
import { getDraftName } from '../../../store/news/newsDraftsSlice';
import { isolate } from '../../../utils/text/bidi';

import DraftPicture from './DraftPicture';
import WaitingCard from './WaitingCard';

const LONGEST_NAME = 120;

/** `draft` is one of `selectNewDrafts`. */
const DraftCard = ({ draft: { key, text = {}, changedAt } }) => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const dates = useDates();
    const { notifyFailure } = useNotices();
    const [cover] = useDraftPictures(getDraftName(key)).pictures;
    const words = [text.title, text.translatedTitle, text.body].find((each) => each?.trim());
    const title = words ? clipText(words.trim(), LONGEST_NAME) : t('newsEditor.untitled');

    return (
        <WaitingCard
            cover={cover && <DraftPicture picture={cover} />}
            title={title}
            note={changedAt && dates.dayAndTime(changedAt)}
            action={{
                icon: 'trash-can-outline',
                label: t('newsEditor.drafts.delete', { title: isolate(title) }),
                onPress: () => dispatch(deleteDraftWithUndo(key)).catch(notifyFailure),
            }}
            onPress={() => navigation.navigate(SCREENS.newsEditor, { draft: key })}
        />
    );
};

export default DraftCard;

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useNotices } from '../../hooks/useNotices';
import { getDraftName } from '../../store/news/newsDraftsSlice';
import { deleteNewsItem } from '../../store/news/newsList';
import { discardNewsDraft } from '../../store/news/publishing';
import ConfirmDialog from '../ui/overlays/ConfirmDialog';

const NewsDeletionDialog = ({ id, onClose }) => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const { notify, notifyFailure } = useNotices();

    const remove = async () => {
        try {
            await dispatch(deleteNewsItem(id));
            if (navigation.isFocused()) navigation.popToTop();
            dispatch(discardNewsDraft(getDraftName(id)));
            notify(t('news.deleted'));
        } catch (failure) {
            notifyFailure(failure);
        }
    };

    return (
        <ConfirmDialog
            title={t('news.deleteQuestion')}
            text={t('news.deleteWarning')}
            confirmLabel={t('common.delete')}
            isDestructive
            onConfirm={remove}
            onClose={onClose}
        />
    );
};

export default NewsDeletionDialog;

import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { colors } from '../../constants/theme';
import { useNotices } from '../../hooks/useNotices';
import { selectUnreadNews } from '../../store/news/unreadNews';
import { queueNewsReading } from '../../store/room/outbox/outboxTask';
import GlyphButton from '../ui/buttons/GlyphButton';

/** Clears only what this device knows of, so an item that came while it was offline stays unread. */
const MarkAllReadButton = () => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const { notify, notifyFailure } = useNotices();
    const [newest] = useSelector(selectUnreadNews);
    if (!newest) return null;

    const markAll = () =>
        dispatch(queueNewsReading({ upTo: newest.publishedAt })).then(
            () => notify(t('news.allRead')),
            notifyFailure
        );
    return (
        <GlyphButton
            icon="check-all"
            color={colors.primary}
            label={t('news.markAllRead')}
            onPress={markAll}
        />
    );
};

export default MarkAllReadButton;

import { useTranslation } from 'react-i18next';

import { findTextDirection } from '../../../../common/text';
import { useDates } from '../../hooks/useDates';
import { isolate } from '../../utils/text/bidi';
import AppText from '../ui/AppText';

/** When an item was published, on the same side as the `title` shown. */
const NewsDate = ({ item, title = item.title, showsEdit, ...text }) => {
    const { t } = useTranslation();
    const dates = useDates();
    const isEdited = showsEdit && item.updatedAt > item.publishedAt;
    const when = dates.dayAndTime(item.publishedAt);
    return (
        <AppText variant="small" tone="muted" direction={findTextDirection(title)} {...text}>
            {isolate(isEdited ? t('news.edited', { when }) : when)}
        </AppText>
    );
};

export default NewsDate;

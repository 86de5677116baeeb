import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { getOtherLanguage } from '../../../../../common/newsVersions';
import { useDates } from '../../../hooks/useDates';
import { selectGathering } from '../../../store/gatherings/gatheringLists';
import EditConflictNote from '../../forms/EditConflictNote';

/** What another editor has saved in the fields that a news form changes too. */
const TextClashNote = ({ form }) => {
    const { t } = useTranslation();
    const dates = useDates();
    const store = useStore();
    const { language, gatheringId, publishAt } = form.original;
    const second = `newsEditor.second.${getOtherLanguage(language)}`;

    return (
        <EditConflictNote
            form={form}
            labels={{
                title: t('news.title'),
                body: t('news.body'),
                language: t('newsEditor.writtenIn'),
                translatedTitle: t(`${second}.title`),
                translatedBody: t(`${second}.body`),
                gatheringId: t('newsEditor.album.label'),
                publishAt: t('newsEditor.schedule.time'),
            }}
            formats={{
                language: () => language && t(`newsEditor.languages.${language}`),
                gatheringId: () =>
                    gatheringId &&
                    (selectGathering(store.getState(), gatheringId)?.title ??
                        t('newsEditor.album.linked')),
                publishAt: () => (publishAt ? dates.dayAndTime(publishAt) : t('news.published')),
            }}
        />
    );
};

export default TextClashNote;

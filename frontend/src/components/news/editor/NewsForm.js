import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { NEWS_FIELDS } from '../../../../../common/fields';
import { TEXT_LIMITS } from '../../../../../common/limits';
import { useCheckedForm } from '../../../hooks/forms/useCheckedForm';
import { useDraftPictures } from '../../../hooks/news/useDraftPictures';
import { useNotices } from '../../../hooks/useNotices';
import { publishNewsDraft } from '../../../store/news/publishing';
import { styles } from '../../../styles/components/news/editor/NewsFormStyles';
import { describeProblem } from '../../../utils/failures';
import ScrollPage from '../../common/ScrollPage';
import EditConflictNote from '../../forms/EditConflictNote';
import FormField from '../../forms/FormField';
import SubmitButton from '../../forms/SubmitButton';
import PillButton from '../../ui/buttons/PillButton';
import Panel from '../../ui/Panel';
import NewsDeletionDialog from '../NewsDeletionDialog';

import NewsDraftNote from './NewsDraftNote';
import PictureClashNote from './PictureClashNote';
import PicturesField from './PicturesField';

/** Writes a new item, or changes `original`. All of it is a draft on the device until it is sent. */
const NewsForm = ({ name, original, onDiscard }) => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const { notify } = useNotices();
    const draft = useDraftPictures(name, original);
    const [isDeleting, setDeleting] = useState(false);

    // Their URLs are not known until they are uploaded, but their number is.
    const checkPictures = () => NEWS_FIELDS.imageUrls(draft.pictures.map(({ key }) => key));
    const form = useCheckedForm({
        fields: { ...NEWS_FIELDS, imageUrls: checkPictures },
        defaultValues: { title: original?.title ?? '', body: original?.body ?? '' },
        draftName: name,
        onSubmit: async ({ title, body }, began) => {
            await dispatch(publishNewsDraft({ name, text: { title, body }, original, began }));
            notify(t(original ? 'common.saved' : 'news.published'));
        },
    });
    const { isDone, isSubmitting: isBusy } = form;

    const problem = form.formState.isSubmitted && !isBusy && checkPictures().problem;

    useEffect(() => {
        if (isDone) navigation.goBack();
    }, [isDone, navigation]);

    if (isDone) return null;
    return (
        <ScrollPage>
            <NewsDraftNote name={name} original={original} isBusy={isBusy} onDiscard={onDiscard} />
            <Panel isPadded>
                <FormField
                    form={form}
                    name="title"
                    label={t('news.title')}
                    max={TEXT_LIMITS.newsTitle.max}
                    readOnly={isBusy}
                    leadsTo="body"
                    style={styles.title}
                />
                <FormField
                    form={form}
                    name="body"
                    label={t('news.body')}
                    max={TEXT_LIMITS.newsBody.max}
                    readOnly={isBusy}
                    multiline
                    style={styles.body}
                />
                <PicturesField
                    draft={draft}
                    error={
                        problem &&
                        (draft.pictures.length > 0
                            ? describeProblem(t, problem)
                            : t('news.needsPicture'))
                    }
                    isLocked={isBusy}
                />
            </Panel>
            <EditConflictNote
                form={form}
                labels={{ title: t('news.title'), body: t('news.body') }}
            />
            {original && !isBusy && <PictureClashNote item={original} />}
            <SubmitButton form={form} label={t(original ? 'news.saveChanges' : 'news.publish')} />
            {original && (
                <PillButton
                    look="plainDanger"
                    label={t('news.delete')}
                    disabled={isBusy}
                    onPress={() => setDeleting(true)}
                />
            )}
            {isDeleting && (
                <NewsDeletionDialog id={original.id} onClose={() => setDeleting(false)} />
            )}
        </ScrollPage>
    );
};

export default NewsForm;

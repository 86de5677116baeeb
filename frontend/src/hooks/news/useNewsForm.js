import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useStore } from 'react-redux';

import { NEWS_FIELDS } from '../../../../common/fields';
import { escapeMarkdown } from '../../../../common/markdown';
import { accept, chain, instant, laterThanNow, optional, refuse } from '../../../../common/rules';
import { selectDraft } from '../../store/draftsSlice';
import { findLanguage, getStartingText } from '../../store/news/draftText';
import { getDraftName, toPictureFields } from '../../store/news/newsDraftsSlice';
import { publishNewsDraft } from '../../store/news/publishing';
import { isolate } from '../../utils/text/bidi';
import { useCheckedForm } from '../forms/useCheckedForm';
import { useDates } from '../useDates';
import { useLanguage } from '../useLanguage';
import { useNotices } from '../useNotices';

const { title, body, language, format, gatheringId } = NEWS_FIELDS;

const orEmpty = (rule) => chain(optional(rule), (value) => accept(value ?? ''));

const TEXT_FIELDS = {
    title,
    body,
    language,
    translatedTitle: orEmpty(title),
    translatedBody: orEmpty(body),
    format,
    gatheringId,
};

// The server would publish at once. An emptied field is not "now" either.
const checkSchedule = (publishAt) => {
    if (publishAt === null) return accept(null);
    if (instant(publishAt).problem) return refuse('schedule_unfinished');
    return laterThanNow(publishAt).problem ? refuse('schedule_passed') : instant(publishAt);
};

const findHalfVersion = ({ translatedTitle, translatedBody }) =>
    Boolean(translatedTitle) === Boolean(translatedBody)
        ? undefined
        : { [translatedTitle ? 'translatedBody' : 'translatedTitle']: { code: 'half_version' } };

/** Their URLs are not known until they are uploaded, but their number is. */
export const checkPictures = (pictures) => {
    const { imageUrls, captions } = toPictureFields(pictures);
    return chain(NEWS_FIELDS.imageUrls, () => NEWS_FIELDS.captions(captions))(imageUrls);
};

/** One format covers both bodies, so each that `isPlain` has its symbols escaped. */
export const switchToMarkdown = ({ getValues, setValue }, isPlain = () => true) => {
    for (const field of ['body', 'translatedBody'].filter(isPlain)) {
        setValue(field, escapeMarkdown(getValues(field)));
    }
    setValue('format', 'markdown');
};

// Another editor may format the item while plain text is typed here, or the other way round.
const useSharedFormat = ({ draftName, original, getValues, setValue }) => {
    const store = useStore();
    const { format, body, translatedBody } = original;
    useEffect(() => {
        const draft = selectDraft(store.getState(), draftName);
        if (!draft?.format || draft.format === format) return;
        const isPlain = (field) => (field in draft ? draft.format : format) === 'plain';
        switchToMarkdown({ getValues, setValue }, isPlain);
    }, [body, draftName, format, getValues, setValue, store, translatedBody]);
};

/** The form of the draft `draftKey`, which has these `pictures` and may change `original`. */
export const useNewsForm = ({ draftKey, original, pictures }) => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const dates = useDates();
    const interfaceLanguage = useLanguage();
    const { notify } = useNotices();
    const name = getDraftName(draftKey);

    const describeResult = ({ publishAt }) => {
        if (publishAt) {
            return t('newsEditor.schedule.done', { when: isolate(dates.dayAndTime(publishAt)) });
        }
        return t(original && !original.publishAt ? 'common.saved' : 'news.published');
    };

    const form = useCheckedForm({
        fields: {
            ...TEXT_FIELDS,
            publishAt: checkSchedule,
            pictures: () => checkPictures(pictures),
        },
        findProblems: findHalfVersion,
        defaultValues: getStartingText(draftKey, original),
        draftName: name,
        anchor: 'format',
        onSubmit: async ({ pictures: _, ...text }, began) => {
            // An item from before may hold both languages, so an edit alone gives it none.
            if (!original || text.translatedTitle) {
                text.language = findLanguage(text, interfaceLanguage);
            }
            await dispatch(publishNewsDraft({ name, text, original, began }));
            notify(describeResult(text));
        },
    });
    useSharedFormat(form);
    return form;
};

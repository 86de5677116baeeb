import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { getNow } from '../../../../common/clock';
import { instant } from '../../../../common/rules';
import { selectDraft } from '../../store/draftsSlice';
import { findLanguage, getStartingText, toItemText } from '../../store/news/draftText';
import { getDraftName, toPictureFields } from '../../store/news/newsDraftsSlice';
import { selectNewsItem } from '../../store/news/newsList';
import { useLanguage } from '../useLanguage';

import { useDraftPictures } from './useDraftPictures';
import { useShownPictures } from './useShownPictures';

/** The item that a draft would make as it stands, with the device's copies of its pictures. */
export const usePreviewedItem = (draftKey) => {
    const { t } = useTranslation();
    const name = getDraftName(draftKey);
    const original = useSelector((state) => selectNewsItem(state, draftKey));
    const typed = useSelector((state) => selectDraft(state, name));
    const { pictures } = useDraftPictures(name, original);
    const images = useShownPictures(pictures);
    const [now] = useState(() => new Date(getNow()).toISOString());

    const text = { ...getStartingText(draftKey, original), ...typed };
    const isOut = original && !original.publishAt;
    const publishedAt = instant(text.publishAt).value ?? (isOut ? original.publishedAt : now);
    return {
        ...toItemText(text),
        ...toPictureFields(pictures.filter((_, at) => images[at])),
        title: text.title.trim() || t('newsEditor.untitled'),
        body: text.body.trim(),
        language: findLanguage(text, useLanguage()),
        images: images.filter(Boolean),
        publishAt: null,
        publishedAt,
        updatedAt: publishedAt,
    };
};

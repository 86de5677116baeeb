import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import ConnectionStrip from '../../components/common/ConnectionStrip';
import NewsForm from '../../components/news/NewsForm';
import NewsItemStandIn from '../../components/news/NewsItemStandIn';
import { useNewsItem } from '../../hooks/useNewsItem';
import { getDraftName } from '../../store/news/newsDraftsSlice';
import { discardNewsDraft } from '../../store/news/publishing';

const NewsEditorScreen = ({ route }) => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const id = route.params?.id;
    const { item, ...loading } = useNewsItem(id);
    const [discardCount, setDiscardCount] = useState(0);

    // The item as it was last seen: if another editor deletes it, what is being typed stays.
    const [original, setOriginal] = useState(item);
    if (item && item !== original) setOriginal(item);

    const startOver = () => {
        dispatch(discardNewsDraft(getDraftName(id)));
        setOriginal(item);
        setDiscardCount(discardCount + 1);
    };

    if (id && !original) return <NewsItemStandIn {...loading} />;
    return (
        <>
            <ConnectionStrip note={t('news.draftIsKept')} />
            <NewsForm key={discardCount} original={original} onDiscard={startOver} />
        </>
    );
};

export default NewsEditorScreen;

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import ConnectionStrip from '../../components/common/ConnectionStrip';
import NewsForm from '../../components/news/editor/NewsForm';
import NewsItemPlaceholder from '../../components/news/NewsItemPlaceholder';
import { useNewsItem } from '../../hooks/news/useNewsItem';
import { getDraftName, selectOrphanIds } from '../../store/news/newsDraftsSlice';
import { discardNewsDraft } from '../../store/news/publishing';

const NewsEditorScreen = ({ route }) => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const id = route.params?.id;
    const name = getDraftName(id);
    const { item, ...loading } = useNewsItem(id);
    const [discardCount, setDiscardCount] = useState(0);

    // Once its item is deleted, the form is that of a new item, until it has been published too.
    const isOrphan = useSelector((state) => selectOrphanIds(state).includes(id));
    const [wasOrphaned, setOrphaned] = useState(false);
    if (isOrphan && !wasOrphaned) setOrphaned(true);

    const startOver = () => {
        dispatch(discardNewsDraft(name));
        setOrphaned(false);
        setDiscardCount(discardCount + 1);
    };

    if (id && !item && !wasOrphaned) return <NewsItemPlaceholder {...loading} />;
    return (
        <>
            <ConnectionStrip note={t('news.draftIsKept')} />
            <NewsForm
                key={`${discardCount} ${wasOrphaned}`}
                name={name}
                original={wasOrphaned ? undefined : item}
                onDiscard={startOver}
            />
        </>
    );
};

export default NewsEditorScreen;

import { useEffect, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector, useStore } from 'react-redux';

import ConnectionStrip from '../../components/common/ConnectionStrip';
import NewsForm from '../../components/news/editor/NewsForm';
import NewsItemPlaceholder from '../../components/news/NewsItemPlaceholder';
import AppText from '../../components/ui/AppText';
import Tappable from '../../components/ui/buttons/Tappable';
import Glyph from '../../components/ui/Glyph';
import { colors } from '../../constants/theme';
import { useNewsItem } from '../../hooks/news/useNewsItem';
import { selectNewDrafts } from '../../store/news/draftList';
import {
    createDraftKey,
    getDraftName,
    isNewDraftKey,
    selectOrphanIds,
} from '../../store/news/newsDraftsSlice';
import { discardNewsDraft } from '../../store/news/publishing';
import { styles } from '../../styles/screens/news/NewsEditorScreenStyles';

const NewsEditorScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const { id, draft } = route.params ?? {};
    // An address that names no draft opens the latest one.
    const store = useStore();
    const [usualKey] = useState(
        () => selectNewDrafts(store.getState())[0]?.key ?? createDraftKey()
    );
    const draftKey = id ?? (isNewDraftKey(draft) ? draft : usualKey);
    const name = getDraftName(draftKey);
    const { item, ...loading } = useNewsItem(id);
    const [discardCount, setDiscardCount] = useState(0);

    // Once its item is deleted, the form is that of a new item, until it has been published too.
    const isOrphan = useSelector((state) => selectOrphanIds(state).includes(id));
    const [wasOrphaned, setOrphaned] = useState(false);
    if (isOrphan && !wasOrphaned) setOrphaned(true);

    // With its key in the address, a reload comes back to this draft.
    useEffect(() => {
        if (!id && draft !== draftKey) navigation.setParams({ draft: draftKey });
    }, [draft, draftKey, id, navigation]);

    const hasForm = !id || Boolean(item) || wasOrphaned;
    useLayoutEffect(() => {
        const preview = () => {
            Keyboard.dismiss();
            navigation.navigate('newsPreview', { draft: draftKey });
        };
        navigation.setOptions({
            headerRight: () =>
                hasForm && (
                    <Tappable onPress={preview} style={styles.headerButton}>
                        <Glyph name="eye-outline" size={20} color={colors.onPrimary} />
                        <AppText variant="strong" tone="inverse">
                            {t('newsEditor.preview.title')}
                        </AppText>
                    </Tappable>
                ),
        });
    }, [draftKey, hasForm, navigation, t]);

    const startOver = () => {
        dispatch(discardNewsDraft(name));
        setOrphaned(false);
        setDiscardCount(discardCount + 1);
    };

    if (!hasForm) return <NewsItemPlaceholder {...loading} />;
    return (
        <>
            <ConnectionStrip note={t('news.draftIsKept')} />
            <NewsForm
                key={`${discardCount} ${wasOrphaned}`}
                draftKey={draftKey}
                original={wasOrphaned ? undefined : item}
                onDiscard={startOver}
            />
        </>
    );
};

export default NewsEditorScreen;

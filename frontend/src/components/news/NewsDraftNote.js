import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';

import { selectDraft } from '../../store/draftsSlice';
import { getDraftName, selectNewsDraft } from '../../store/news/newsDraftsSlice';
import { selectNewsItem } from '../../store/news/newsSlice';
import Callout from '../ui/Callout';
import CalloutButton from '../ui/CalloutButton';
import ConfirmDialog from '../ui/ConfirmDialog';

const hasDraft = (state, original) => {
    const name = getDraftName(original?.id);
    const { title, body } = selectDraft(state, name) ?? {};
    const pictures = selectNewsDraft(state, name)?.pictures;
    return Boolean(title || body || (original ? pictures : pictures?.length));
};

/** Tells of a draft from an earlier visit, and of an item that changed behind the editor's back. */
const NewsDraftNote = ({ original, isBusy, onDiscard }) => {
    const { t } = useTranslation();
    const store = useStore();
    const [wasRestored] = useState(() => hasDraft(store.getState(), original));
    const [isAsking, setAsking] = useState(false);
    const isOnServer = useSelector((state) => {
        const id = original?.id ?? selectNewsDraft(state, getDraftName())?.id;
        return Boolean(selectNewsItem(state, id));
    });

    const [updatedAtOnOpening] = useState(original?.updatedAt);
    const isOvertaken = useSelector((state) => {
        const draft = selectNewsDraft(state, getDraftName(original?.id));
        const startedFrom = draft?.updatedAt ?? updatedAtOnOpening;
        return startedFrom !== original?.updatedAt && hasDraft(state, original);
    });

    const findSurprise = () => {
        // A new item is on the server if the answer to its publishing was lost.
        if (!original) return isOnServer && 'published';
        return isOnServer ? isOvertaken && 'changed' : 'deleted';
    };
    const note = (!isBusy && findSurprise()) || (wasRestored && 'restored');
    if (!note) return null;
    return (
        <Callout look={note === 'restored' ? 'info' : 'warning'} text={t(`news.draft.${note}`)}>
            <CalloutButton
                label={t('news.discardDraft')}
                disabled={isBusy}
                onPress={() => setAsking(true)}
            />
            {isAsking && (
                <ConfirmDialog
                    title={t('news.discardQuestion')}
                    text={t('news.discardWarning')}
                    confirmLabel={t('common.discard')}
                    isDestructive
                    onConfirm={onDiscard}
                    onClose={() => setAsking(false)}
                />
            )}
        </Callout>
    );
};

export default NewsDraftNote;

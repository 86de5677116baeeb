import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';

import { selectDraft } from '../../../store/draftsSlice';
import { selectNewsDraft } from '../../../store/news/newsDraftsSlice';
import { selectNewsItem } from '../../../store/news/newsList';
import CalloutButton from '../../ui/buttons/CalloutButton';
import Callout from '../../ui/Callout';
import ConfirmDialog from '../../ui/overlays/ConfirmDialog';

const hasDraft = (state, name, original) => {
    const pictures = selectNewsDraft(state, name)?.pictures;
    return Boolean(selectDraft(state, name) || (original ? pictures : pictures?.length));
};

/** Tells of a draft from an earlier visit, and of an item that changed behind the editor's back. */
const NewsDraftNote = ({ name, original, isBusy, onDiscard }) => {
    const { t } = useTranslation();
    const store = useStore();
    const [wasRestored] = useState(() => hasDraft(store.getState(), name, original));
    const [isAsking, setAsking] = useState(false);
    const [updatedAtOnOpening] = useState(original?.updatedAt);

    const warning = useSelector((state) => {
        const draft = selectNewsDraft(state, name);
        if (original) {
            const isOvertaken = (draft?.updatedAt ?? updatedAtOnOpening) !== original.updatedAt;
            return isOvertaken && hasDraft(state, name, original) && 'changed';
        }
        // A new item is on the server if the answer to its publishing was lost.
        if (selectNewsItem(state, draft?.id)) return 'published';
        return draft?.isOrphan && 'deleted';
    });

    const note = warning || (wasRestored && 'restored');
    if (!note) return null;
    if (isBusy) return <Callout text={t('news.draft.sending')} />;
    return (
        <Callout look={note === 'restored' ? 'info' : 'warning'} text={t(`news.draft.${note}`)}>
            <CalloutButton label={t('news.discardDraft')} onPress={() => setAsking(true)} />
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

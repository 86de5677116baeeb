import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useNotices } from '../../hooks/useNotices';
import { changeGathering } from '../../store/gatherings/gatheringThunks';
import ConfirmDialog from '../ui/ConfirmDialog';
import PillButton from '../ui/PillButton';

const CancelGatheringButton = ({ id, onCancelled }) => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const { notifyFailure } = useNotices();
    const [isAsking, setAsking] = useState(false);
    const [isBusy, setBusy] = useState(false);

    const cancel = async () => {
        setBusy(true);
        await dispatch(changeGathering(id, { status: 'cancelled' })).then(
            onCancelled,
            notifyFailure
        );
        setBusy(false);
    };

    return (
        <>
            <PillButton
                look="plainDanger"
                label={t('gatherings.cancel')}
                isBusy={isBusy}
                onPress={() => setAsking(true)}
            />
            {isAsking && (
                <ConfirmDialog
                    title={t('gatherings.cancelQuestion')}
                    text={t('gatherings.cancelWarning')}
                    confirmLabel={t('gatherings.cancelConfirm')}
                    cancelLabel={t('gatherings.keep')}
                    isDestructive
                    onConfirm={cancel}
                    onClose={() => setAsking(false)}
                />
            )}
        </>
    );
};

export default CancelGatheringButton;

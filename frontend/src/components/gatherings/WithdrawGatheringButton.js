import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useBusyAction } from '../../hooks/useBusyAction';
import { cancelGathering, deleteGathering } from '../../store/gatherings/gatheringThunks';
import PillButton from '../ui/buttons/PillButton';
import ConfirmDialog from '../ui/overlays/ConfirmDialog';

const WAYS = { cancel: cancelGathering, delete: deleteGathering };

/** Asks first. `way` is 'cancel', which members are told of, or 'delete', for a mistake. */
const WithdrawGatheringButton = ({ id, way, onDone }) => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const [isAsking, setAsking] = useState(false);
    const [isBusy, withdraw] = useBusyAction(() => dispatch(WAYS[way](id)).then(onDone));

    return (
        <>
            <PillButton
                look="plainDanger"
                label={t(`gatherings.${way}.button`)}
                isBusy={isBusy}
                onPress={() => setAsking(true)}
            />
            {isAsking && (
                <ConfirmDialog
                    title={t(`gatherings.${way}.question`)}
                    text={t(`gatherings.${way}.warning`)}
                    confirmLabel={t(`gatherings.${way}.confirm`)}
                    cancelLabel={t('gatherings.keep')}
                    isDestructive
                    onConfirm={withdraw}
                    onClose={() => setAsking(false)}
                />
            )}
        </>
    );
};

export default WithdrawGatheringButton;

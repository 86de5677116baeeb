import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { usePickerActions } from '../../hooks/media/usePickerActions';
import { PICTURE_EVENTS } from '../../store/room/outbox/outboxItems';
import { selectItems } from '../../store/room/outbox/outboxSlice';
import { cancelItem, queuePicture, retryMessage } from '../../store/room/outbox/outboxTask';
import { styles } from '../../styles/components/ui/CalloutStyles';
import { describeFailure } from '../../utils/failures';
import PillButton from '../ui/buttons/PillButton';
import Callout from '../ui/Callout';
import ActionSheet from '../ui/overlays/ActionSheet';

const MOST_AT_ONCE = 30;

const event = PICTURE_EVENTS.coverage;

/** The photos on their way to a gathering's coverage. */
const useCoverageUploads = (gatheringId) => {
    const dispatch = useDispatch();
    const photos = useSelector(selectItems).filter(
        (item) => item.event === event && item.payload.gatheringId === gatheringId
    );
    const failed = photos.filter(({ failure }) => failure);
    const queue = ({ file }) => dispatch(queuePicture({ event, payload: { gatheringId }, file }));

    return {
        failed,
        waitingCount: photos.length - failed.length,
        add: (picked) => Promise.all(picked.map(queue)),
        retry: () => failed.forEach(({ id }) => dispatch(retryMessage(id))),
        discard: () => failed.forEach(({ id }) => dispatch(cancelItem(id))),
    };
};

const CoverageUploader = ({ gatheringId }) => {
    const { t } = useTranslation();
    const [isPicking, setPicking] = useState(false);
    const { waitingCount, failed, add, retry, discard } = useCoverageUploads(gatheringId);
    const sources = usePickerActions({
        name: `coverage:${gatheringId}`,
        limit: MOST_AT_ONCE,
        onPicked: add,
    });
    const describeFailed = () =>
        `${t('gatherings.notAdded', { number: failed.length })}\n${describeFailure(t, failed[0].failure)}`;

    return (
        <>
            {failed.length > 0 && (
                <Callout look="error" text={describeFailed()}>
                    <View style={styles.actions}>
                        <PillButton look="outlined" label={t('common.retry')} onPress={retry} />
                        <PillButton look="plain" label={t('common.discard')} onPress={discard} />
                    </View>
                </Callout>
            )}
            <PillButton
                look="outlined"
                icon="image-plus"
                label={
                    waitingCount > 0
                        ? t('gatherings.adding', { number: waitingCount })
                        : t('gatherings.addPhotos')
                }
                isBusy={waitingCount > 0}
                onPress={() => setPicking(true)}
            />
            {isPicking && (
                <ActionSheet
                    title={t('gatherings.addPhotos')}
                    actions={sources}
                    onClose={() => setPicking(false)}
                />
            )}
        </>
    );
};

export default CoverageUploader;

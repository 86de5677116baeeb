import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCoverageUploads } from '../../hooks/gatherings/useCoverageUploads';
import { usePickerActions } from '../../hooks/media/usePickerActions';
import { styles } from '../../styles/components/gatherings/CoverageUploaderStyles';
import { describeFailure } from '../../utils/failures';
import PillButton from '../ui/buttons/PillButton';
import Callout from '../ui/Callout';
import ActionSheet from '../ui/overlays/ActionSheet';

const MOST_AT_ONCE = 30;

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

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCoverageUploads } from '../../hooks/useCoverageUploads';
import { styles } from '../../styles/components/gatherings/CoverageUploaderStyles';
import PhotoSourceSheet from '../common/PhotoSourceSheet';
import Callout from '../ui/Callout';
import PillButton from '../ui/PillButton';

const MOST_AT_ONCE = 30;

const CoverageUploader = ({ gatheringId, onAdded }) => {
    const { t } = useTranslation();
    const [isPicking, setPicking] = useState(false);
    const { waitingCount, failedCount, add, retry, discard } = useCoverageUploads(
        gatheringId,
        onAdded
    );

    return (
        <>
            {failedCount > 0 && (
                <Callout look="error" text={t('gatherings.notAdded', { number: failedCount })}>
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
                <PhotoSourceSheet
                    title={t('gatherings.addPhotos')}
                    limit={MOST_AT_ONCE}
                    onPicked={add}
                    onClose={() => setPicking(false)}
                />
            )}
        </>
    );
};

export default CoverageUploader;

import { useTranslation } from 'react-i18next';

import { useBusyAction } from '../../../hooks/useBusyAction';
import { failAsUnreachable } from '../../../utils/failures';
import PillButton from '../../ui/buttons/PillButton';

/** `onLoaded` gets VideoTrimmer, which browsers load on first use. */
const TrimButton = ({ look, onLoaded }) => {
    const { t } = useTranslation();
    const [isLoading, load] = useBusyAction(async () => {
        const loaded = await import('../trimmer/VideoTrimmer').catch(failAsUnreachable);
        onLoaded(loaded.default);
    });

    return (
        <PillButton
            look={look}
            icon="content-cut"
            label={t('attachments.trim.open')}
            isBusy={isLoading}
            onPress={load}
        />
    );
};

export default TrimButton;

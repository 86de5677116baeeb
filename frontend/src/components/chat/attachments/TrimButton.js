import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useNotices } from '../../../hooks/useNotices';
import PillButton from '../../ui/buttons/PillButton';

/** `onLoaded` gets VideoTrimmer, which browsers load on first use. */
const TrimButton = ({ look, onLoaded }) => {
    const { t } = useTranslation();
    const { notifyFailure } = useNotices();
    const [isLoading, setLoading] = useState(false);

    const load = async () => {
        setLoading(true);
        await import('../trimmer/VideoTrimmer').then(
            (loaded) => onLoaded(loaded.default),
            () => notifyFailure({ code: 'unreachable' })
        );
        setLoading(false);
    };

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

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNotices } from '../../../hooks/useNotices';
import { canGoAsFile } from '../../../store/room/outbox/outboxItems';
import { styles } from '../../../styles/components/chat/attachments/DraftChoicesStyles';
import PillButton from '../../ui/buttons/PillButton';

const canTrim = ({ failure }) => !['unsupported', 'media_gone'].includes(failure?.code);

/** What else can be done with a video's draft. `onTrim` gets VideoTrimmer, once that has loaded. */
const DraftChoices = ({ draft, onTrim, onSendAsFile }) => {
    const { t } = useTranslation();
    const { notifyFailure } = useNotices();
    const [isLoading, setLoading] = useState(false);

    const openTrimmer = async () => {
        setLoading(true);
        await import('../trimmer/VideoTrimmer').then(
            (loaded) => onTrim(loaded.default),
            () => notifyFailure({ code: 'unreachable' })
        );
        setLoading(false);
    };

    return (
        <View style={styles.choices}>
            {canTrim(draft) && (
                <PillButton
                    look="onNavy"
                    icon="content-cut"
                    label={t('attachments.trim.open')}
                    isBusy={isLoading}
                    onPress={openTrimmer}
                />
            )}
            {canGoAsFile({ attachment: draft, failure: draft.failure }) && (
                <PillButton
                    look="onNavy"
                    icon="file-document-outline"
                    label={t('attachments.trim.asFile')}
                    onPress={onSendAsFile}
                />
            )}
        </View>
    );
};

export default DraftChoices;

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { canGoAsFile } from '../../../store/room/outbox/outboxItems';
import { styles } from '../../../styles/components/chat/attachments/DraftChoicesStyles';
import PillButton from '../../ui/buttons/PillButton';

import TrimButton from './TrimButton';

const canTrim = ({ failure }) => !['unsupported', 'media_gone'].includes(failure?.code);

/** What else can be done with a video's draft. `onTrim` gets VideoTrimmer, once that has loaded. */
const DraftChoices = ({ draft, onTrim, onSendAsFile }) => {
    const { t } = useTranslation();
    return (
        <View style={styles.choices}>
            {canTrim(draft) && <TrimButton look="onNavy" onLoaded={onTrim} />}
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

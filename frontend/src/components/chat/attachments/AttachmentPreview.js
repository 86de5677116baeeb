import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TEXT_LIMITS } from '../../../../../common/limits';
import { optional, paragraphs } from '../../../../../common/rules';
import { colors } from '../../../constants/theme';
import { isSendable } from '../../../hooks/media/useAttachmentDrafts';
import { canGoAsFile } from '../../../store/room/outbox/outboxItems';
import { styles } from '../../../styles/components/chat/attachments/AttachmentPreviewStyles';
import { describeProblem } from '../../../utils/failures';
import GlyphButton from '../../ui/buttons/GlyphButton';
import PillButton from '../../ui/buttons/PillButton';
import Callout from '../../ui/Callout';
import ConfirmDialog from '../../ui/overlays/ConfirmDialog';

import CaptionBar from './CaptionBar';
import DraftStage from './DraftStage';
import DraftStrip from './DraftStrip';
import PreviewFrame from './PreviewFrame';
import TrimButton from './TrimButton';

const checkCaption = optional(paragraphs(TEXT_LIMITS.message));
const hasCaption = ({ caption }) => caption.trim() !== '';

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

/** Full screen while it is mounted. It takes what useAttachmentDrafts gives. */
const AttachmentPreview = ({
    drafts,
    setCaption,
    replace,
    removeWithUndo,
    removeAll,
    send: sendAll,
}) => {
    const { t } = useTranslation();
    const [shownId, show] = useState(null);
    const [isAsking, setAsking] = useState(false);
    const [trimming, setTrimming] = useState(null);
    const shown = drafts.find(({ id }) => id === shownId) ?? drafts[0];
    const captionProblem = checkCaption(shown.caption).problem;
    const hasSeveral = drafts.length > 1;

    const close = () => {
        if (hasSeveral || hasCaption(shown)) setAsking(true);
        else removeAll();
    };
    const send = () => {
        const faulty = drafts.find(({ caption }) => checkCaption(caption).problem);
        if (faulty) show(faulty.id);
        else sendAll();
    };

    if (trimming) {
        const { Trimmer, draft } = trimming;
        const takePart = (file) => {
            replace(draft.id, { kind: 'video', file });
            setTrimming(null);
        };
        return <Trimmer file={draft.file} onTrimmed={takePart} onClose={() => setTrimming(null)} />;
    }

    const position = { position: drafts.indexOf(shown) + 1, total: drafts.length };
    const foot = (
        <>
            {captionProblem && <Callout look="error" text={describeProblem(t, captionProblem)} />}
            <CaptionBar
                draft={shown}
                count={drafts.filter(isSendable).length}
                onChange={(written) => setCaption(shown.id, written)}
                onSend={send}
            />
        </>
    );
    const question = isAsking && (
        <ConfirmDialog
            isDestructive
            title={t('attachments.preview.discardTitle')}
            text={t('attachments.preview.discardText')}
            confirmLabel={t('common.discard')}
            cancelLabel={t('common.keepEditing')}
            onConfirm={removeAll}
            onClose={() => setAsking(false)}
        />
    );
    return (
        <PreviewFrame
            label={t('attachments.preview.title')}
            title={hasSeveral ? t('attachments.preview.position', position) : undefined}
            actions={
                hasSeveral && (
                    <GlyphButton
                        icon="trash-can-outline"
                        label={t('attachments.preview.remove')}
                        color={colors.onPrimary}
                        onPress={() => removeWithUndo(shown.id)}
                    />
                )
            }
            foot={foot}
            overlay={question}
            onClose={close}
        >
            <DraftStage key={shown.id} draft={shown} />
            {shown.kind === 'video' && (
                <DraftChoices
                    draft={shown}
                    onTrim={(Trimmer) => setTrimming({ Trimmer, draft: shown })}
                    onSendAsFile={() => replace(shown.id, { kind: 'file', file: shown.file })}
                />
            )}
            {hasSeveral && <DraftStrip drafts={drafts} shownId={shown.id} onShow={show} />}
        </PreviewFrame>
    );
};

export default AttachmentPreview;

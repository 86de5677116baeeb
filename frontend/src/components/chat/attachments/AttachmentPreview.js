import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TEXT_LIMITS } from '../../../../../common/limits';
import { optional, paragraphs } from '../../../../../common/rules';
import { colors } from '../../../constants/theme';
import { isSendable } from '../../../hooks/media/useAttachmentDrafts';
import { takeBackButton } from '../../../services/device/interaction/backButton';
import { styles } from '../../../styles/components/chat/attachments/AttachmentPreviewStyles';
import { describeProblem } from '../../../utils/failures';
import AppText from '../../ui/AppText';
import GlyphButton from '../../ui/buttons/GlyphButton';
import Callout from '../../ui/Callout';
import ConfirmDialog from '../../ui/overlays/ConfirmDialog';
import OverlayHost from '../../ui/overlays/OverlayHost';

import CaptionBar from './CaptionBar';
import DraftStage from './DraftStage';
import DraftStrip from './DraftStrip';

const checkCaption = optional(paragraphs(TEXT_LIMITS.message));
const hasCaption = ({ caption }) => caption.trim() !== '';

/** Full screen while it is mounted. It takes what useAttachmentDrafts gives. */
const AttachmentPreview = ({ drafts, setCaption, removeWithUndo, removeAll, send: sendAll }) => {
    const { t } = useTranslation();
    const { top, bottom } = useSafeAreaInsets();
    const [shownId, show] = useState(null);
    const [isAsking, setAsking] = useState(false);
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

    useEffect(() => {
        if (!isAsking) return takeBackButton(close);
    });

    const position = { position: drafts.indexOf(shown) + 1, total: drafts.length };
    return (
        <OverlayHost label={t('attachments.preview.title')} onClose={close}>
            <View accessibilityViewIsModal onAccessibilityEscape={close} style={styles.backdrop}>
                <StatusBar style="light" />
                <View style={[styles.column, { marginTop: top }]}>
                    <View style={styles.heading}>
                        <GlyphButton
                            icon="close"
                            label={t('common.close')}
                            color={colors.onPrimary}
                            onPress={close}
                        />
                        <AppText
                            role="heading"
                            variant="strong"
                            tone="inverse"
                            style={styles.title}
                        >
                            {t(
                                `attachments.preview.${hasSeveral ? 'position' : 'title'}`,
                                position
                            )}
                        </AppText>
                        {hasSeveral && (
                            <GlyphButton
                                icon="trash-can-outline"
                                label={t('attachments.preview.remove')}
                                color={colors.onPrimary}
                                onPress={() => removeWithUndo(shown.id)}
                            />
                        )}
                    </View>
                    <DraftStage key={shown.id} draft={shown} />
                    {hasSeveral && <DraftStrip drafts={drafts} shownId={shown.id} onShow={show} />}
                    <View style={[styles.foot, { marginBottom: bottom }]}>
                        {captionProblem && (
                            <Callout look="error" text={describeProblem(t, captionProblem)} />
                        )}
                        <CaptionBar
                            draft={shown}
                            count={drafts.filter(isSendable).length}
                            onChange={(caption) => setCaption(shown.id, caption)}
                            onSend={send}
                        />
                    </View>
                </View>
            </View>
            {isAsking && (
                <ConfirmDialog
                    isDestructive
                    title={t('attachments.preview.discardTitle')}
                    text={t('attachments.preview.discardText')}
                    confirmLabel={t('common.discard')}
                    cancelLabel={t('common.keepEditing')}
                    onConfirm={removeAll}
                    onClose={() => setAsking(false)}
                />
            )}
        </OverlayHost>
    );
};

export default AttachmentPreview;

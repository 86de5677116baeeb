import { memo, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { TEXT_LIMITS } from '../../../../../common/limits';
import { countCharacters, findTextDirection, isBlank } from '../../../../../common/text';
import { colors } from '../../../constants/theme';
import { useDirection } from '../../../hooks/useDirection';
import { useNotices } from '../../../hooks/useNotices';
import { getInputFlow } from '../../../services/device/interaction/textFlow';
import { selectDraftText, selectRepliedQuote } from '../../../store/room/roomDraft';
import { styles } from '../../../styles/components/chat/composer/RoomComposerStyles';
import { describeProblem } from '../../../utils/failures';
import GlyphButton from '../../ui/buttons/GlyphButton';
import LabelledField from '../../ui/inputs/LabelledField';
import AttachButton from '../attachments/AttachButton';
import MessageQuote from '../message/MessageQuote';
import VoiceRecorder from '../recorder/VoiceRecorder';

import ComposerInput from './ComposerInput';

const { max } = TEXT_LIMITS.message;
const TALLY_FROM = max - 200;

const keepFocusInField = (event) => event.preventDefault();

const ReplyBar = ({ quote, onCancel }) => {
    const { t } = useTranslation();
    return (
        <View style={styles.replyBar}>
            <MessageQuote quote={quote} phrase="chat.replyingTo" style={styles.quote} />
            <GlyphButton icon="close" label={t('chat.cancelReply')} onPress={onCancel} />
        </View>
    );
};

/** `draft` is from useRoomDraft. `onSent` follows each text that the outbox has stored. */
const RoomComposer = ({ draft, onSent, onSendAttachment, onCreatePoll }) => {
    const { t } = useTranslation();
    const { notifyFailure } = useNotices();
    const layoutDirection = useDirection();
    const text = useSelector(selectDraftText);
    const repliedQuote = useSelector(selectRepliedQuote);
    const [isRecording, setRecording] = useState(false);
    const [hasFocus, setFocus] = useState(false);
    const input = useRef(null);

    // A reply that was restored with the draft does not raise the keyboard.
    const repliedId = repliedQuote?.id;
    const lastRepliedId = useRef(repliedId);
    useEffect(() => {
        if (repliedId && repliedId !== lastRepliedId.current) input.current.focus();
        lastRepliedId.current = repliedId;
    }, [repliedId]);

    const length = countCharacters(text.trim());
    const isTooLong = length > max;
    const hasText = !isBlank(text);
    const flow = getInputFlow(findTextDirection(text) ?? layoutDirection);

    const send = () => {
        input.current.focus();
        if (hasText && !isTooLong) draft.sendText().then(onSent, notifyFailure);
    };

    return (
        <LabelledField
            error={isTooLong && describeProblem(t, { code: 'too_many_characters', count: max })}
            tally={length >= TALLY_FROM && `${length} / ${max}`}
            isOverLimit={isTooLong}
            style={styles.composer}
        >
            {repliedQuote && <ReplyBar quote={repliedQuote} onCancel={draft.cancelReply} />}
            <View style={styles.row}>
                <View
                    aria-hidden={isRecording}
                    inert={isRecording}
                    style={[
                        styles.field,
                        hasText && styles.written,
                        hasFocus && styles.focused,
                        isRecording && styles.covered,
                    ]}
                >
                    <AttachButton />
                    <ComposerInput
                        {...flow}
                        ref={input}
                        aria-label={t('chat.message')}
                        aria-invalid={isTooLong}
                        placeholder={t('chat.message')}
                        placeholderTextColor={colors.textMuted}
                        value={text}
                        onChangeText={draft.setText}
                        onFocus={() => setFocus(true)}
                        onBlur={() => setFocus(false)}
                        onSend={send}
                        onEscape={draft.cancelReply}
                        style={[styles.input, flow.style]}
                    />
                    {!hasText && (
                        <GlyphButton
                            icon="poll"
                            label={t('chat.poll.create')}
                            onPress={onCreatePoll}
                        />
                    )}
                </View>
                {hasText && !isRecording ? (
                    <GlyphButton
                        icon="send"
                        size={22}
                        color={colors.onPrimary}
                        label={t('chat.send')}
                        disabled={isTooLong}
                        onMouseDown={keepFocusInField}
                        onPress={send}
                        style={styles.send}
                    />
                ) : (
                    <VoiceRecorder onSend={onSendAttachment} onActiveChange={setRecording} />
                )}
            </View>
        </LabelledField>
    );
};

export default memo(RoomComposer);

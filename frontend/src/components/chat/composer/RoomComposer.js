import { memo, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { TEXT_LIMITS } from '../../../../../common/limits';
import { countCharacters, findTextDirection, isBlank } from '../../../../../common/text';
import { colors } from '../../../constants/theme';
import { useMentionSuggestions } from '../../../hooks/chat/useMentionSuggestions';
import { useDirection } from '../../../hooks/useDirection';
import { useNotices } from '../../../hooks/useNotices';
import { getInputFlow } from '../../../services/device/interaction/textFlow';
import { SERVER_URL } from '../../../services/device/serverAddress';
import {
    selectDraftMentions,
    selectDraftText,
    selectEdit,
    selectRepliedQuote,
} from '../../../store/room/roomDraft';
import { styles } from '../../../styles/components/chat/composer/RoomComposerStyles';
import { getEditLabel } from '../../../utils/chat/editing';
import { describeProblem } from '../../../utils/failures';
import { splitOffCards } from '../../../utils/text/forumLinks';
import GlyphButton from '../../ui/buttons/GlyphButton';
import LabelledField from '../../ui/inputs/LabelledField';
import AttachButton from '../attachments/AttachButton';
import MessageQuote from '../message/MessageQuote';
import VoiceRecorder from '../recorder/VoiceRecorder';

import ComposerInput from './ComposerInput';
import MentionSuggestions, { describeSuggestions, keepFocusInField } from './MentionSuggestions';

const { max } = TEXT_LIMITS.message;
const TALLY_FROM = max - 200;

/** The message that is being answered or edited. The other props are MessageQuote's. */
const QuoteBar = ({ cancelLabel, onCancel, ...quote }) => (
    <View style={styles.replyBar}>
        <MessageQuote {...quote} style={styles.quote} />
        <GlyphButton icon="close" label={cancelLabel} onPress={onCancel} />
    </View>
);

/** `draft` is from useRoomDraft. `onSent` follows each text that the outbox has stored. */
const RoomComposer = ({ ref, draft, onSent, onSendAttachment, onCreatePoll }) => {
    const { t } = useTranslation();
    const { notifyFailure } = useNotices();
    const layoutDirection = useDirection();
    const text = useSelector(selectDraftText);
    const repliedQuote = useSelector(selectRepliedQuote);
    const edited = useSelector((state) => selectEdit(state)?.message);
    const [isRecording, setRecording] = useState(false);
    const [hasFocus, setFocus] = useState(false);
    const input = useRef(null);
    const mentioned = useSelector(selectDraftMentions);
    const suggestions = useMentionSuggestions(text, mentioned, draft.setText);

    // A reply or an edit that was restored with the draft does not raise the keyboard.
    const subjectId = edited?.clientId ?? repliedQuote?.id;
    const lastSubjectId = useRef(subjectId);
    useEffect(() => {
        if (subjectId && subjectId !== lastSubjectId.current) input.current.focus();
        lastSubjectId.current = subjectId;
    }, [subjectId]);

    useImperativeHandle(ref, () => ({
        focusAtEnd: () => {
            input.current.focus();
            suggestions.placeCaret(text.length);
        },
    }));

    const length = countCharacters(text.trim());
    const isTooLong = length > max;
    const hasText = !isBlank(text);
    const canSend = !isTooLong && (hasText || (edited && edited.type !== 'text'));
    // Arabic that follows a card's address still runs from the right.
    const { words } = splitOffCards(text, SERVER_URL);
    const flow = getInputFlow(findTextDirection(words) ?? layoutDirection);

    const send = () => {
        input.current.focus();
        if (canSend) (edited ? draft.saveEdit() : draft.sendText()).then(onSent, notifyFailure);
    };

    return (
        <LabelledField
            error={isTooLong && describeProblem(t, { code: 'too_many_characters', count: max })}
            tally={length >= TALLY_FROM && { count: length, max }}
            style={styles.composer}
        >
            <MentionSuggestions suggestions={suggestions} />
            {edited && (
                <QuoteBar
                    quote={edited}
                    title={t(getEditLabel(edited))}
                    cancelLabel={t('chat.edit.cancel')}
                    onCancel={draft.cancelEdit}
                />
            )}
            {repliedQuote && !edited && (
                <QuoteBar
                    quote={repliedQuote}
                    phrase="chat.replyingTo"
                    cancelLabel={t('chat.cancelReply')}
                    onCancel={draft.cancelReply}
                />
            )}
            <View style={styles.row}>
                <View
                    aria-hidden={isRecording}
                    inert={isRecording}
                    style={[
                        styles.field,
                        hasText && styles.written,
                        edited && styles.editing,
                        hasFocus && styles.focused,
                        isRecording && styles.covered,
                    ]}
                >
                    {!edited && <AttachButton />}
                    <ComposerInput
                        {...flow}
                        {...suggestions.fieldProps}
                        {...describeSuggestions(suggestions)}
                        ref={input}
                        aria-label={t('chat.message')}
                        aria-invalid={isTooLong}
                        placeholder={t('chat.message')}
                        placeholderTextColor={colors.textMuted}
                        value={text}
                        onFocus={() => setFocus(true)}
                        onBlur={() => setFocus(false)}
                        onSend={send}
                        onEscape={edited ? draft.cancelEdit : draft.cancelReply}
                        style={[styles.input, flow.style]}
                    />
                    {!hasText && !edited && (
                        <GlyphButton
                            icon="poll"
                            label={t('chat.poll.create')}
                            onPress={onCreatePoll}
                        />
                    )}
                </View>
                {(hasText || edited) && !isRecording ? (
                    <GlyphButton
                        icon={edited ? 'check' : 'send'}
                        size={22}
                        color={colors.onPrimary}
                        label={t(edited ? 'chat.edit.save' : 'chat.send')}
                        disabled={!canSend}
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

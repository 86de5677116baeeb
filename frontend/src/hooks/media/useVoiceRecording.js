import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MEDIA_LIMITS } from '../../../../common/limits';
import { silenceSound } from '../../services/audioFocus';
import { askBeforeClosing } from '../../services/device/closingGuard';
import { dropScratchFile } from '../../services/device/files/localFiles';
import { createRandomId } from '../../services/device/randomId';
import { beginVoiceTake } from '../../services/voiceTake';
import { FILE_DRAFTS } from '../../store/fileDrafts';
import { useLatest } from '../useLatest';
import { useNotices } from '../useNotices';
import { useThemeHold } from '../useThemeHold';

import { useFileDrafts } from './useFileDrafts';

const IDLE = { phase: 'idle' };
const NOTHING_HEARD = { seconds: 0, amplitudes: [] };

const dropTake = (take) =>
    Promise.resolve(take).then(
        (attachment) => attachment && dropScratchFile(attachment.file),
        () => {}
    );

/**
 * `phase` is idle, held (a finger is down), locked (hands-free), or kept (stopped, with its
 * `attachment` waiting to be sent, also after a restart). `onProblem` gets 'too_short' or a
 * failure's code.
 */
export const useVoiceRecording = ({ onSend, onProblem }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { notify, notifyFailure } = useNotices();
    const stored = useFileDrafts(FILE_DRAFTS.voice);
    const [state, setState] = useState(IDLE);
    const [progress, setProgress] = useState(NOTHING_HEARD);
    const take = useRef(null);

    const isOnlyInMemory = state !== IDLE && !state.isStored;

    const endTake = () => {
        const ending = take.current?.end();
        take.current = null;
        return ending;
    };

    const discard = () => {
        stored.drop(state.id);
        dropTake(endTake() ?? state.attachment);
        silenceSound();
        setState(IDLE);
    };

    const finishTake = async (onAttachment) => {
        if (!take.current) return;
        // With nothing heard yet, the microphone may be waiting on a prompt for any length of time.
        if (progress.seconds === 0) setState(IDLE);
        const attachment = await endTake().catch(notifyFailure);
        if (attachment) return onAttachment(attachment);
        if (take.current) return;
        setState(IDLE);
        if (attachment === null) onProblem('too_short');
    };

    // With no room for a copy the take waits in memory, and Send tells of the full device.
    const keepAttachment = (attachment) => {
        const kept = { phase: 'kept', id: createRandomId(), attachment };
        setState(kept);
        stored.keep({ id: kept.id, ...attachment }).then(
            () => setState((now) => (now === kept ? { ...kept, isStored: true } : now)),
            () => {}
        );
    };
    const keep = useLatest(() => finishTake(keepAttachment));

    const sendAttachment = async (attachment) => {
        if (state.attachment) silenceSound();
        setState(IDLE);
        try {
            await onSend({ clientId: state.id, attachment, caption: null });
            stored.drop(state.id);
            dropTake(attachment);
        } catch (failure) {
            notifyFailure(failure);
            if (state.attachment) setState(state);
            else keepAttachment(attachment);
        }
    };

    const begin = (phase) => {
        if (state.phase !== 'idle' || take.current) return;
        setState({ phase });
        setProgress(NOTHING_HEARD);
        const thisTake = beginVoiceTake({
            onProgress: setProgress,
            onMustEnd: (why) => {
                const minutes = MEDIA_LIMITS.voice.seconds / 60;
                if (why === 'limit') notify(t('attachments.voice.limitReached', { minutes }));
                keep();
            },
            onFailure: ({ code }) => {
                if (take.current === thisTake) discard();
                onProblem(code);
            },
        });
        take.current = thisTake;
    };

    useEffect(() => stored.watchDrops((id) => id === state.id && discard()));
    useEffect(() => navigation.addListener('blur', () => keep()), [keep, navigation]);
    useEffect(() => () => void dropTake(take.current?.end()), []);
    useEffect(() => (isOnlyInMemory ? askBeforeClosing() : undefined), [isOnlyInMemory]);
    useThemeHold(isOnlyInMemory);
    useEffect(() => {
        const [item] = stored.list();
        if (!item) return;
        const { id, kind, waveform } = item;
        const restore = (file) => {
            const attachment = { kind, file, waveform };
            if (take.current || !stored.find(id)) return;
            setState({ phase: 'kept', id, attachment, isStored: true });
        };
        stored.open(item).then(restore, () => stored.drop(id));
    }, [stored]);

    return {
        ...state,
        ...progress,
        hold: () => begin('held'),
        beginHandsFree: () => begin('locked'),
        // The finger may still be down after the take has stopped by itself.
        release: () => finishTake(sendAttachment),
        slideAway: () => take.current && discard(),
        lock: () => take.current && setState({ phase: 'locked' }),
        send: () =>
            state.attachment ? sendAttachment(state.attachment) : finishTake(sendAttachment),
        keep,
        discard,
    };
};

import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useHoldGesture } from '../../../hooks/media/useHoldGesture';
import { useVoiceRecording } from '../../../hooks/media/useVoiceRecording';
import { askDespiteBlock, watchMicrophoneBlock } from '../../../services/device/media/voiceAudio';
import { allowSecondTap } from '../../../services/secondTaps';

import RecordButton from './RecordButton';
import RecorderTooltip from './RecorderTooltip';
import RecordingBar from './RecordingBar';

const TOOLTIP_MS = 6000;
const REFUSALS = ['microphone_denied', 'microphone_blocked'];

/** The last child of the composer's row. While it is active, it covers the rest of that row. */
const VoiceRecorder = ({ onSend, onActiveChange }) => {
    const { t } = useTranslation();
    const [block, setBlock] = useState(null);
    const [hint, setHint] = useState(null);
    const [isPointedAt, setPointedAt] = useState(false);

    const onProblem = (problem) => {
        if (REFUSALS.includes(problem)) setBlock(problem);
        setHint({ problem });
    };
    const recording = useVoiceRecording({ onSend, onProblem });
    const { phase } = recording;
    const isActive = phase !== 'idle';
    const isBlocked = Boolean(block) && !isActive;

    const begin = (how) => {
        setHint(null);
        how();
    };
    const activate = () => {
        if (isBlocked) {
            setHint({ problem: block });
            askDespiteBlock();
        } else if (isActive) recording.send();
        else begin(recording.beginHandsFree);
    };
    const { handlers, slide } = useHoldGesture({
        onPress: () => {
            if (isActive || isBlocked) return false;
            // A member who taps and is told to hold does so at once.
            allowSecondTap();
            begin(recording.hold);
            return true;
        },
        onTap: activate,
        onRelease: recording.release,
        onCancel: recording.slideAway,
        onLock: recording.lock,
        onTaken: recording.keep,
    });

    useEffect(
        () =>
            watchMicrophoneBlock((newBlock) => {
                setBlock(newBlock);
                if (!newBlock) setHint((old) => (REFUSALS.includes(old?.problem) ? null : old));
            }),
        []
    );
    useEffect(() => void onActiveChange(isActive), [isActive, onActiveChange]);
    useEffect(() => {
        if (!hint) return;
        const timer = setTimeout(() => setHint(null), TOOLTIP_MS);
        return () => clearTimeout(timer);
    }, [hint]);

    const problem = !isActive && (hint || (isBlocked && isPointedAt)) && (block ?? hint.problem);
    return (
        <>
            {isActive && <RecordingBar recording={recording} slide={slide} />}
            <RecordButton
                touchHandlers={handlers}
                phase={phase}
                isBlocked={isBlocked}
                amplitude={recording.amplitudes.at(-1)}
                slide={slide}
                hint={isBlocked ? t(`failures.${block}`) : undefined}
                onActivate={activate}
                onPointedAt={setPointedAt}
            />
            {problem && (
                <RecorderTooltip
                    problem={problem}
                    onHandsFree={() => begin(recording.beginHandsFree)}
                />
            )}
        </>
    );
};

export default VoiceRecorder;

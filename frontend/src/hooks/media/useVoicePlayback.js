import { useSyncExternalStore } from 'react';

import {
    cycleVoiceRate,
    getPlayback,
    pauseVoice,
    playVoice,
    seekVoice,
    watchPlayback,
} from '../../services/voicePlayback';
import { useNotices } from '../useNotices';

const usePlayback = (select) => useSyncExternalStore(watchPlayback, () => select(getPlayback()));

/** The note that is playing or paused, or null. */
export const useLoadedNote = () => usePlayback(({ note }) => note);

/** One note's share of the voice player. Nothing is loaded until `toggle` is called. */
export const useVoicePlayback = (note) => {
    const { notifyFailure } = useNotices();
    const useOwn = (flag) => usePlayback((now) => now.note?.key === note.key && now[flag]);
    const isPlaying = useOwn('isPlaying');
    return {
        isPlaying,
        isWaiting: useOwn('isWaiting'),
        positionSec: usePlayback(({ positions }) => positions[note.key] ?? 0),
        rate: usePlayback(({ rate }) => rate),
        toggle: () => (isPlaying ? pauseVoice() : playVoice(note, notifyFailure)),
        seek: (seconds) => seekVoice(note, seconds),
        cycleRate: cycleVoiceRate,
    };
};

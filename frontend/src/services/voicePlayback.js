// The one voice player. It lives outside the rows, so a note plays on when its row scrolls away.
// A note is `{ key, url, durationSec }`, where `url` is a Media URL or a local file's `uri`. One from
// the room also has its `seq` and `isOwn`.
import { Failure } from '../utils/failures';
import { isOnServer } from '../utils/media/mediaUrls';
import { createWatchers } from '../utils/watchers';

import { getAccessToken, peekAccessToken } from './api/signInKeeper';
import { takeAudioFocus } from './audioFocus';
import { toMediaSource } from './device/media/mediaSources';
import { openSound } from './device/media/voiceAudio';

const RATES = [1, 1.5, 2];
const SILENCE = { note: null, isPlaying: false, isWaiting: false };

const watchers = createWatchers();
let playback = { ...SILENCE, rate: RATES[0], positions: {} };
let sound = null;
let findNext = null;

const update = (changes) => {
    playback = { ...playback, ...changes };
    watchers.tell();
};

const withPosition = ({ key }, seconds) => ({
    positions: { ...playback.positions, [key]: seconds },
});

const isLoaded = ({ key }) => playback.note?.key === key;

export const getPlayback = () => playback;

export const watchPlayback = watchers.watch;

/** Frees the player. The note's position is remembered. */
export const stopVoice = () => {
    sound?.close();
    sound = null;
    update(SILENCE);
};

export const pauseVoice = () => {
    sound?.pause();
    update({ isPlaying: false, isWaiting: false });
};

// A first failure may be a stale token, so it is tried again from where it stopped.
const load = (note, onFailure, attempt = 0) => {
    const token = peekAccessToken();
    const { url, key } = note;
    const fail = () => {
        stopVoice();
        onFailure(new Failure({ code: 'playback_failed' }));
    };
    const whileCurrent = (handle) => (value) => sound === opened && handle(value);

    sound?.close();
    const source = isOnServer(url) ? toMediaSource(url, { token, attempt }) : { uri: url };
    const opened = openSound(source, {
        positionSec: playback.positions[key] ?? 0,
        rate: playback.rate,
        onStatus: whileCurrent(({ positionSec, hasEnded, ...status }) => {
            update({ ...status, ...withPosition(note, hasEnded ? 0 : positionSec) });
            if (!hasEnded) return;
            const next = findNext?.(note);
            if (next) load(next, onFailure);
            else stopVoice();
        }),
        onError: whileCurrent(() => {
            if (attempt > 0 || !isOnServer(url)) return fail();
            getAccessToken(token).then(
                whileCurrent(() =>
                    playback.isPlaying ? load(note, onFailure, attempt + 1) : stopVoice()
                ),
                whileCurrent(fail)
            );
        }),
    });
    sound = opened;
    update({ note, isPlaying: true, isWaiting: true });
};

export const playVoice = (note, onFailure) => {
    takeAudioFocus(stopVoice);
    if (!isLoaded(note)) return load(note, onFailure);
    sound.play();
    update({ isPlaying: true });
};

/** Until this is stopped, a note that ends is followed by the one that `find(note)` gives, if any. */
export const playOnWith = (find) => {
    findNext = find;
    return () => {
        if (findNext === find) findNext = null;
    };
};

export const seekVoice = (note, seconds) => {
    if (isLoaded(note)) sound.seek(seconds);
    update(withPosition(note, seconds));
};

/** The speed carries over from one note to the next. */
export const cycleVoiceRate = () => {
    const rate = RATES[(RATES.indexOf(playback.rate) + 1) % RATES.length];
    sound?.setRate(rate);
    update({ rate });
};

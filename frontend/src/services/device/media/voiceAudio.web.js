// expo-audio's web side prompts when it is merely asked about permission.
import { Failure } from '../../../utils/failures';
import { toLocalFile } from '../files/localFiles.web';

const READING_INTERVAL_MS = 80;
const SAMPLES_PER_READING = 4096;
const SPEECH_BITS_PER_SECOND = 64_000;
// A prompt that was only closed is also NotAllowedError. A real block shows in the permission.
const REFUSALS = { NotAllowedError: 'microphone_not_allowed', NotFoundError: 'microphone_missing' };
const STATUS_EVENTS = ['timeupdate', 'playing', 'waiting', 'pause', 'ended'];

const canRecord = () =>
    navigator.mediaDevices?.getUserMedia && window.MediaRecorder && window.AudioContext;

export const watchMicrophoneBlock = (onChange) => {
    if (!canRecord()) {
        onChange(window.isSecureContext ? 'microphone_unsupported' : 'microphone_insecure');
        return () => {};
    }
    const watch = new AbortController();
    // A WebView has no `permissions`, and older Firefox not this one: a refusal shows at the first try.
    navigator.permissions?.query({ name: 'microphone' }).then(
        (permission) => {
            const report = () =>
                onChange(permission.state === 'denied' ? 'microphone_blocked' : null);
            permission.addEventListener('change', report, { signal: watch.signal });
            report();
        },
        () => {}
    );
    return () => watch.abort();
};

// A browser's block is certain, and only its settings lift it.
export const askDespiteBlock = () => {};

const openMeter = (stream) => {
    const context = new AudioContext();
    const analyser = new AnalyserNode(context, { fftSize: SAMPLES_PER_READING });
    const samples = new Float32Array(SAMPLES_PER_READING);
    context.createMediaStreamSource(stream).connect(analyser);
    return {
        read: () => {
            analyser.getFloatTimeDomainData(samples);
            return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
        },
        close: () => context.close(),
    };
};

// A browser can have a recorder, and no encoder for it.
const startRecorder = (stream) => {
    try {
        const recorder = new MediaRecorder(stream, { audioBitsPerSecond: SPEECH_BITS_PER_SECOND });
        recorder.start();
        return recorder;
    } catch {
        stream.getTracks().forEach((track) => track.stop());
        throw new Failure({ code: 'microphone_unsupported' });
    }
};

export const openRecorder = async ({ onReading, onInterrupted }) => {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true }).catch(({ name }) => {
        throw new Failure({ code: REFUSALS[name] ?? 'microphone_busy' });
    });
    const recorder = startRecorder(stream);
    const meter = openMeter(stream);
    const recorded = new Promise((resolve) => {
        recorder.ondataavailable = ({ data }) => resolve(data);
    });
    recorder.onstop = onInterrupted;

    const startedAt = performance.now();
    const getSeconds = () => (performance.now() - startedAt) / 1000;
    const timer = setInterval(() => {
        onReading({ seconds: getSeconds(), amplitude: meter.read() });
    }, READING_INTERVAL_MS);

    return {
        stop: async () => {
            clearInterval(timer);
            recorder.onstop = null;
            recorder.stop();
            const durationSec = getSeconds();
            stream.getTracks().forEach((track) => track.stop());
            meter.close();
            return { ...toLocalFile(await recorded, 'voice'), durationSec };
        },
    };
};

export const openSound = ({ uri }, { positionSec, rate, onStatus, onError }) => {
    const audio = new Audio(uri);
    const listening = new AbortController();
    const { signal } = listening;
    const report = () =>
        onStatus({
            positionSec: audio.currentTime,
            isPlaying: !audio.paused,
            isWaiting: !audio.paused && audio.readyState < audio.HAVE_FUTURE_DATA,
            hasEnded: audio.ended,
        });
    STATUS_EVENTS.forEach((event) => audio.addEventListener(event, report, { signal }));
    audio.addEventListener('error', onError, { signal });

    // A play that is overtaken or forbidden leaves it paused; real faults arrive as an event.
    const play = () => void audio.play().catch(() => audio.error || signal.aborted || report());
    audio.currentTime = positionSec;
    audio.playbackRate = rate;
    play();
    return {
        play,
        pause: () => audio.pause(),
        seek: (seconds) => void (audio.currentTime = seconds),
        setRate: (newRate) => void (audio.playbackRate = newRate),
        close: () => {
            listening.abort();
            audio.removeAttribute('src');
            audio.load();
        },
    };
};

import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';

import { MB } from '../../../common/limits';
import VideoTrimmer from '../../src/components/chat/trimmer/VideoTrimmer';
import { readOutline, trimVideo } from '../../src/services/videoTrimming';
import { getFirstRange, moveEdge, stepEdge, toClip } from '../../src/utils/media/trimRange';
import { disk, File, putFile } from '../support/fakeFileSystem';
import { renderScreen } from '../support/renderScreen';
import { press, settle } from '../support/steps';

const LOCATION = '+12.3456+065.4321/';
const folder = mkdtempSync(join(tmpdir(), 'trimming-'));
const run = (program, words) =>
    execFileSync(program, `-v error ${words}`.split(' '), { cwd: folder });

/** 90 seconds with a key frame every two, and a location. Each name is filmed once. */
const film = (name, options = '') => {
    if (!existsSync(join(folder, name)))
        run(
            'ffmpeg',
            `-f lavfi -i testsrc=s=64x48:r=5 -f lavfi -i sine=r=8000 -t 90 -g 10 -keyint_min 10 -threads 1 -aac_coder fast -pix_fmt yuv420p -metadata location=${LOCATION} ${options}${name}`
        );
    const bytes = readFileSync(join(folder, name));
    const file = putFile(name, { size: bytes.length });
    disk.set(file.uri, bytes);
    return file;
};

const probe = ({ uri }) => {
    writeFileSync(join(folder, 'result'), disk.get(uri));
    return JSON.parse(run('ffprobe', '-of json -show_format -show_streams -count_packets result'));
};

const cut = (file, range, signal = new AbortController().signal, onProgress = () => {}) =>
    trimVideo(file, range, { signal, onProgress });

beforeEach(() => disk.clear());
afterAll(() => rmSync(folder, { recursive: true }));

describe('cutting', () => {
    test.each([
        ['a.mp4', '', 'video/mp4'],
        ['a.mov', '', 'video/quicktime'],
        ['a.webm', '-c:v libvpx -deadline realtime ', 'video/webm'],
    ])('%s keeps the part and its sound, with no location', async (name, options, mimeType) => {
        const file = film(name, options);
        expect(JSON.stringify(probe(file))).toContain('12.345');
        const { starts, durationSec } = await readOutline(file);
        expect(starts).toHaveLength(45);
        expect(durationSec).toBeCloseTo(90, 0);

        const part = await cut(file, { start: starts[5], end: starts[5] + 60 });
        const result = probe(part);
        expect(part).toMatchObject({ mimeType, size: disk.get(part.uri).length });
        expect(result.streams.map((stream) => stream.codec_type)).toEqual(['video', 'audio']);
        expect(result.streams[0].nb_read_packets).toBe('300');
        expect(Number(result.format.duration)).toBeLessThanOrEqual(60);
        expect(Number(result.format.duration)).toBeGreaterThan(59.5);
        expect(JSON.stringify(result)).not.toContain('12.345');
    });

    test('it refuses what is no video, and a video whose sound it would lose', async () => {
        const refusal = { code: 'untrimmable' };
        await expect(readOutline(putFile('a.avi'))).rejects.toMatchObject(refusal);
        const file = film('adpcm.mov', '-c:a adpcm_ima_qt ');
        const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
        await expect(cut(file, { start: 0, end: 5 })).rejects.toMatchObject(refusal);
        expect(warn.mock.lastCall[0]).toMatch(/Unsupported audio codec/);
        warn.mockRestore();
        expect(disk.size).toBe(2);
    });

    test('a cancelled cut and a full device leave nothing behind', async () => {
        const file = film('a.mp4');
        const range = { start: 0, end: 60 };
        const controller = new AbortController();
        const cancelled = cut(file, range, controller.signal, () => controller.abort());
        await expect(cancelled).rejects.toMatchObject({ code: 'cancelled' });

        const { open } = File.prototype;
        const opening = jest.spyOn(File.prototype, 'open').mockImplementation(function (mode) {
            if (this.uri !== file.uri) throw new Error('No space left on device');
            return open.call(this, mode);
        });
        await expect(cut(file, range)).rejects.toMatchObject({ code: 'device_full' });
        opening.mockRestore();
        expect([...disk.keys()]).toEqual([file.uri]);
    });
});

describe('the chosen part', () => {
    const outline = { durationSec: 200.5, starts: [0, 10, 20, 30, 100, 190, 200] };
    const clip = toClip(outline);

    test.each([
        ['start', 12, [10, 60]],
        ['start', 104, [100, 160]],
        ['start', 999, [190, 200.5]],
        ['end', -5, [0, 1]],
        ['end', 75, [20, 75]],
        ['end', 95, [30, 90]],
        ['end', 999, [190, 200.5]],
    ])('moving the %s of the first minute to %d gives %j', (edge, seconds, [start, end]) => {
        expect(moveEdge(clip, getFirstRange(clip), edge, seconds)).toEqual({ start, end });
    });

    test('an earlier start pulls the end after it, and Home and End stay inside', () => {
        const range = { start: 30, end: 90 };
        expect(stepEdge(clip, range, 'start', -1)).toEqual({ start: 20, end: 80 });
        expect(stepEdge(clip, range, 'start', -Infinity)).toEqual({ start: 0, end: 60 });
        expect(stepEdge(clip, range, 'end', Infinity).end).toBe(200.5);
    });

    test('a video that stays uncompressed is kept short enough for the size limit', () => {
        expect(getFirstRange(toClip(outline, 400 * MB))).toEqual({ start: 0, end: 22 });
    });
});

test('the handles follow a finger and a screen reader, and only the chosen part plays and goes', async () => {
    const listeners = {};
    const player = {
        play: jest.fn(),
        pause: jest.fn(),
        addListener: (event, listener) => {
            listeners[event] = listener;
            return { remove: () => {} };
        },
    };
    useVideoPlayer.mockReturnValue(player);
    const file = film('a.mp4');
    const onTrimmed = jest.fn();
    renderScreen(() => <VideoTrimmer file={file} onTrimmed={onTrimmed} onClose={() => {}} />);
    const start = await screen.findByLabelText('Start');
    const end = screen.getByLabelText('End');
    expect(end).toHaveAccessibilityValue({ text: '1:00' });

    const layout = { width: 88 + 270 };
    fireEvent(screen.getByTestId('trim-bar'), 'layout', { nativeEvent: { layout } });
    fireEvent(start, 'responderGrant', { nativeEvent: { pageX: 20 } });
    fireEvent(start, 'responderMove', { nativeEvent: { pageX: 81 } });
    expect(start).toHaveAccessibilityValue({ text: '0:20' });
    expect(player.currentTime).toBe(20);
    fireEvent(end, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
    await press('End earlier');
    expect(screen.getByText('0:38 chosen, of at most 1:00')).toBeOnTheScreen();

    await press('Play the chosen part');
    expect([player.currentTime, player.play.mock.calls.length]).toEqual([20, 1]);
    await settle(() => listeners.timeUpdate({ currentTime: 21 }));
    player.pause.mockClear();
    await settle(() => listeners.timeUpdate({ currentTime: 58.1 }));
    expect(player.pause).toHaveBeenCalled();

    await press('Done');
    await waitFor(() => expect(onTrimmed).toHaveBeenCalled());
    expect(Number(probe(onTrimmed.mock.lastCall[0]).format.duration)).toBeCloseTo(38, 0);
});

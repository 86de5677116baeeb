import { execFileSync } from 'node:child_process';

import { fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';

import AttachButton from '../../src/components/chat/attachments/AttachButton';
import AttachmentTray from '../../src/components/chat/attachments/AttachmentTray';
import GeneralRoomScreen from '../../src/screens/chat/GeneralRoomScreen';
import {
    heardElsewhere,
    listeningBegan,
    MOST_HEARD,
    noteHeard,
    selectHeardNotes,
    selectIsUnheard,
    trackHeardNotes,
} from '../../src/store/room/heardNotes';
import { canGoAsFile } from '../../src/store/room/outbox/outboxItems';
import { selectHasUnsentWork } from '../../src/store/unsentWork';
import { exampleRoom } from '../support/exampleRoom';
import { opened, resetAudio } from '../support/fakeAudio';
import { disk, putFile } from '../support/fakeFileSystem';
import { createOpenStore, MEMBER, renderScreen, showScreen } from '../support/renderScreen';
import { press, settle } from '../support/steps';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('../../src/services/api/roomService');

describe('listening', () => {
    const note = (name, details) => ({
        type: 'voice',
        media: { url: `/media/${name}`, durationSec: 5 },
        ...details,
    });
    const NOTES = [
        note('read'),
        note('first', { media: { url: '/media/first', durationSec: 7 } }),
        note('removed', { deletedAt: '2027-01-01T13:00:00.000Z' }),
        note('own', { senderId: MEMBER.id }),
        { text: 'Between' },
        note('last'),
    ];
    const openStore = (stored) =>
        createOpenStore({ stored: { room: exampleRoom(NOTES, { lastReadSeq: 1 }), ...stored } });
    const listUnheard = (store, seqs = [1, 2, 6]) =>
        seqs.filter((seq) => selectIsUnheard(store.getState(), { seq }));
    const countMarks = () => screen.queryAllByRole('img', { name: 'Not played yet' }).length;
    const finish = () => settle(() => opened.sounds.at(-1).report({ didJustFinish: true }));

    test('notes play on until another kind of message, and stay heard after a restart', async () => {
        resetAudio();
        const store = openStore();
        const stop = trackHeardNotes(store);
        await showScreen(GeneralRoomScreen, { store });
        await screen.findByText('Between');
        expect(countMarks()).toBe(2);

        // The list's rows are not mounted in order.
        const first = screen.getAllByText(/^0:0\d$/).indexOf(screen.getByText('0:07'));
        await settle(() => fireEvent.press(screen.getAllByRole('button', { name: 'Play' })[first]));
        expect(countMarks()).toBe(1);
        await finish();
        await finish();
        stop();
        const played = opened.sounds.map(({ source }) => /media\/(\w+)/.exec(source.uri)[1]);
        expect(played).toEqual(['first', 'own']);
        expect(opened.sounds.every(({ isReleased }) => isReleased)).toBe(true);
        expect(selectHasUnsentWork(store.getState())).toBe(false);

        const heardNotes = JSON.parse(JSON.stringify(selectHeardNotes(store.getState())));
        const later = openStore({ heardNotes });
        trackHeardNotes(later)();
        expect(listUnheard(later)).toEqual([6]);
    });

    test('the record takes in another tab’s, is bounded, and begins again after a restore', () => {
        const store = openStore();
        store.dispatch(listeningBegan({ epoch: 'earlier', upToSeq: 0 }));
        store.dispatch(heardElsewhere({ epoch: 'earlier', seqs: [2] }));
        expect(listUnheard(store)).toEqual([1, 6]);

        for (let seq = 10; seq < 10 + MOST_HEARD; seq += 1) store.dispatch(noteHeard(seq));
        expect(selectHeardNotes(store.getState()).seqs).toHaveLength(MOST_HEARD);
        expect(listUnheard(store)).toEqual([6]);

        trackHeardNotes(store)();
        expect(listUnheard(store, [1, 2, 10])).toEqual([2, 10]);
    });
});

describe('an audio file', () => {
    const tone = (seconds, format) =>
        execFileSync(
            'ffmpeg',
            `-v error -f lavfi -i sine=r=8000:d=${seconds} -b:a 8k -f ${format} -`.split(' ')
        );
    const M4A = 'ipod -movflags frag_keyframe';

    const send = async (name, bytes) => {
        const { uri } = putFile(name, { size: bytes.length });
        disk.set(uri, bytes);
        getDocumentAsync.mockResolvedValue({ assets: [{ uri, name, size: bytes.length }] });
        let onSend;
        const sent = new Promise((resolve) => (onSend = resolve));
        renderScreen(() => (
            <AttachmentTray onSend={async (content) => onSend(content)}>
                <AttachButton />
            </AttachmentTray>
        ));
        await press('Attach');
        await press(/^File/);
        fireEvent.changeText(await screen.findByLabelText('Caption'), 'Listen');
        await press('Send');
        const content = await sent;
        await settle();
        return content;
    };

    test.each([
        ['a.opus', 'opus'],
        ['a.m4a', M4A],
        ['a.MP3', 'mp3'],
    ])('%s goes as a voice note with its name and caption', async (name, format) => {
        const { attachment, caption } = await send(name, tone(3, format));
        expect(attachment).toMatchObject({ kind: 'voice', file: { name, durationSec: 3 } });
        expect(caption).toBe('Listen');
        expect(canGoAsFile({ attachment, failure: { code: 'unsupported' } })).toBe(true);
    });

    test.each([
        ['too long', 'a.mp3', () => tone(302, 'mp3')],
        ['unreadable', 'a.opus', () => Buffer.from('no sound')],
        [
            'in a codec that the server lacks',
            'a.m4a',
            () => tone(1, 'mp4 -movflags frag_keyframe -c:a flac -strict -2'),
        ],
    ])('that is %s goes as a file', async (_, name, make) => {
        const { attachment } = await send(name, make());
        expect(attachment).toMatchObject({ kind: 'file', file: { name } });
    });
});

import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';

import { addDays, addHours, set } from 'date-fns';

import { connectDevice, draftPoll } from '../../backend/tests/support/devices.js';
import { sendUpload, upload } from '../../backend/tests/support/uploads.js';
import { SENT_EVENTS } from '../../common/events.js';
import { getLeadTime } from '../../common/gatherings.js';

import { GATHERINGS, MINUTES, NEWS } from './exampleContent.js';
import { drawScene } from './scenes.js';
import { playTune } from './tune.js';

export const PASSWORD = 'example-password';

// A slow zoom into the 'beach sunset' scene, as H.264.
const VIDEO = new URL('example.mp4', import.meta.url);

let sceneCount = 0;
const uploadScene = async (member, scene) =>
    (await upload(member, await drawScene(scene, ++sceneCount))).url;

const publishNews = async (editor, gatherings) => {
    const published = [];
    for (const { scenes, album, inDays, ...item } of NEWS) {
        const imageUrls = await Promise.all(scenes.map((scene) => uploadScene(editor, scene)));
        const publishAt = inDays && addDays(new Date(), inDays);
        const { body } = await editor
            .post('/news')
            .send({ ...item, imageUrls, gatheringId: gatherings[album]?.id, publishAt })
            .expect(201);
        if (!publishAt) published.push(body);
    }
    return published;
};

// The member has read all but the newest item.
const readNews = async ({ member, friend, stranger }, news) => {
    const [earlier, newest] = news.slice(-2);
    const react = (reader, { id }, emoji) =>
        reader.put(`/news/${id}/reaction`).send({ emoji }).expect(200);
    await member.put('/news/read').send({ upTo: earlier.publishedAt }).expect(204);
    await react(member, earlier, '❤️');
    await react(friend, earlier, '❤️');
    await react(friend, newest, '👍');
    await react(stranger, newest, '🙏');
};

const announceGathering = async (editor, { inDays, scenes, ...details }) => {
    const startsAt = set(addDays(new Date(), inDays), {
        hours: 18,
        minutes: 0,
        seconds: 0,
        milliseconds: 0,
    });
    const { body: gathering } = await editor
        .post('/gatherings')
        .send({ ...details, startsAt, endsAt: addHours(startsAt, 2), lat: 32.2994, lng: -9.2372 })
        .expect(201);
    for (const scene of scenes) {
        const url = await uploadScene(editor, scene);
        await editor.post(`/gatherings/${gathering.id}/photos`).send({ url }).expect(201);
    }
    return gathering;
};

const remindOf = (member, { id, title, startsAt }) =>
    member
        .put(`/reminders/${randomUUID()}`)
        .send({
            title,
            gatheringId: id,
            leadMinutes: 60,
            fireAt: getLeadTime(startsAt, 60),
            repeat: 'none',
            timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
        })
        .expect(200);

const shareAttachments = async ({ editor, member, friend }) => {
    const photo = await friend.send({
        type: 'image',
        mediaUrl: await uploadScene(friend, 'park noon'),
        text: 'صورة من نزهة الأسبوع الماضي (مثال)',
    });
    await member.act(SENT_EVENTS.reactToMessage, { messageId: photo.id, emoji: '❤️' });
    await editor.act(SENT_EVENTS.reactToMessage, { messageId: photo.id, emoji: '❤️' });

    const { body: video } = await sendUpload(member, await fs.readFile(VIDEO), { kind: 'video' })
        .attach('poster', await drawScene('beach sunset', 1), 'poster.jpg')
        .expect(201);
    await member.send({
        type: 'video',
        mediaUrl: video.url,
        text: 'An example video from the beach',
    });

    const minutes = await upload(editor, Buffer.from(MINUTES), {
        kind: 'file',
        name: 'محضر الاجتماع (مثال).txt',
    });
    const file = await editor.send({ type: 'file', mediaUrl: minutes.url });
    await member.act(SENT_EVENTS.saveMessage, { messageId: file.id });
    await member.act(SENT_EVENTS.saveMessage, { messageId: photo.id });

    const { bytes, waveform } = await playTune();
    const { body: voice } = await sendUpload(friend, bytes, { kind: 'voice' })
        .field('waveform', JSON.stringify(waveform))
        .expect(201);
    await friend.send({ type: 'voice', mediaUrl: voice.url });
};

const shareAlbum = async (member) => {
    const albumId = randomUUID();
    const scenes = ['beach sunset', 'park noon', 'beach noon', 'town night', 'park morning'];
    for (const [index, scene] of scenes.entries()) {
        const mediaUrl = await uploadScene(member, scene);
        const text = index === 0 ? 'An example album from our trip' : null;
        await member.send({ type: 'image', mediaUrl, albumId, text });
    }
};

const reportAndBlock = async ({ member, friend, stranger }) => {
    const advert = await friend.send('An example of an advert, which somebody has reported.');
    await member.post('/reports').send({ messageId: advert.id, reason: 'spam' }).expect(201);

    const taunt = await stranger.send(
        'An example of an unkind message, deleted after it was reported.'
    );
    await member
        .post('/reports')
        .send({
            messageId: taunt.id,
            reason: 'harassment',
            note: 'An example of a reporter’s note.',
        })
        .expect(201);
    await stranger.act(SENT_EVENTS.deleteMessage, { messageId: taunt.id });
    await stranger.send('An example of a message from somebody whom a member has blocked.');
    await member.put(`/blocks/${stranger.id}`).expect(204);
};

const converse = async (people) => {
    const { editor, member, friend } = people;
    const welcome = await editor.send('Welcome! Everything in this forum is an example.');
    await editor.act(SENT_EVENTS.pinMessage, { messageId: welcome.id, pinned: true });
    await editor.send('أهلًا بكم! كل ما في هذا المنتدى أمثلة للتجربة.');
    await reportAndBlock(people);
    const slip = await member.send('An example of a message that its sender removed.');
    await member.act(SENT_EVENTS.deleteMessage, { messageId: slip.id });

    await shareAttachments(people);
    await shareAlbum(editor);

    const { id: messageId, poll } = await editor.send(
        draftPoll({
            question: 'Example: where shall we hold the fair?',
            options: ['The park', 'The square', 'الشاطئ'],
        })
    );
    for (const [voter, choice] of [
        [editor, 0],
        [friend, 2],
        [member, 0],
    ]) {
        await voter.act(SENT_EVENTS.votePoll, { messageId, optionIds: [poll.options[choice].id] });
    }
    const question = await friend.send('هل نلتقي في Hall B كالعادة؟');
    const answer = await member.send({
        text: 'Yes, at five. See you there!',
        replyToId: question.id,
    });
    await member.act(SENT_EVENTS.editMessage, {
        messageId: answer.id,
        text: 'Yes, at six. See you there!',
    });
    await friend.act(SENT_EVENTS.reactToMessage, { messageId: answer.id, emoji: '👍' });
    await member.put('/messages/read').send({ seq: answer.seq }).expect(204);
    await friend.put('/messages/read').send({ seq: answer.seq }).expect(204);
    await editor
        .put('/messages/read')
        .send({ seq: question.seq - 1 })
        .expect(204);
    await friend.send('ممتاز، إلى اللقاء هناك!');
    await editor.send({ text: '@Example member please bring the keys.', mentionIds: [member.id] });
};

/** Fills a new forum through its own API, and gives its accounts. People will open it at `url`. */
export const fillForum = async (forum, url) => {
    const join = async (add, displayName, email) => {
        const account = await add({ displayName, email, password: PASSWORD });
        return { ...account, ...(await connectDevice(forum.url, account)) };
    };
    const people = {
        editor: await join(forum.addEditor, 'Example editor', 'editor@example.org'),
        member: await join(forum.addMember, 'Example member', 'member@example.org'),
        friend: await join(forum.addMember, 'عضو تجريبي', 'friend@example.org'),
        stranger: await join(forum.addMember, 'Example stranger', 'stranger@example.org'),
    };
    const { editor, member } = people;

    await editor.patch('/forum').send({ contact: 'organisers@example.org' }).expect(200);
    const gatherings = await Promise.all(GATHERINGS.map((each) => announceGathering(editor, each)));
    const news = await publishNews(editor, gatherings);
    await readNews(people, news);
    await remindOf(member, gatherings.at(-1));
    await people.friend.send(`${url}/app/news/${news.at(-1).id}\nمثال على رابط خبر`);
    await converse(people);
    await editor.patch(`/members/${people.stranger.id}`).send({ suspended: true }).expect(200);

    Object.values(people).forEach(({ socket }) => socket.close());
    return people;
};

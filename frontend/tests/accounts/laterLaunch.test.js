import { readdirSync, readFileSync } from 'node:fs';

import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { BackHandler, I18nManager } from 'react-native';

import i18n from '../../src/locales/i18n';
import { callAsVisitor } from '../../src/services/api/transport';
import { cacheKey, deviceKey, writeValue } from '../../src/services/device/storage/keyValueStore';
import { Failure } from '../../src/utils/failures';
import { DAY, fromNow, GATHERING, storeGatherings } from '../support/exampleGathering';
import { asStoredNews, makeMedia, makeNewsItem } from '../support/exampleNews';
import { examplePoll, exampleRoom } from '../support/exampleRoom';
import { EDITOR } from '../support/renderScreen';
import { launchApp, openLink, signOut } from '../support/wholeApp';

jest.mock('expo-constants', () => ({ expoConfig: { extra: { hasMapsKey: {} } } }));
jest.mock('react-native-maps', () => ({}));
jest.mock('../../src/services/api/transport');
jest.mock('../../src/services/forumSocket', () => require('../support/fakeForumSocket'));

const media = { ...makeMedia('a'), durationSec: 10, fileName: 'Minutes.pdf', fileSize: 2000 };
const PAST = {
    ...GATHERING,
    id: 'past-1',
    startsAt: fromNow(-2 * DAY),
    endsAt: fromNow(-DAY),
    status: 'past',
};
const CACHES = {
    lists: [
        ...asStoredNews([makeNewsItem(1, { images: [makeMedia(1), makeMedia(2)] })]).lists,
        ...storeGatherings(GATHERING, PAST).lists,
    ],
    room: exampleRoom(
        [
            ...['image', 'video', 'voice', 'file'].map((type) => ({ type, media })),
            examplePoll([1, 2]),
            { text: 'See you there' },
        ],
        { savedAt: { m4: '2027-01-01T12:00:00.000Z' } }
    ),
};

// Each link, with a text (or its key) that only its screen's body has.
const LINKS = {
    'news/item-1': 'Example text',
    'news-editor': 'news.publish',
    gathering: 'gatherings.remindMe',
    [`gathering/${PAST.id}`]: 'gatherings.addPhotos',
    'gathering/editor': 'gatherings.announce',
    chat: 'See you there',
    'chat/poll': 'chat.poll.addOption',
    'reminders/new': 'reminders.repeat',
    more: 'more.forEditors',
    profile: 'more.bio',
    'profile/email': 'auth.newEmail',
    saved: 'Minutes.pdf',
    rules: 'Example rules',
    'become-editor': 'more.setUpCode',
    forum: 'joining.forumName',
    settings: 'more.languages.system',
};

// These have nothing stored to show, so they all say the same. Each link has its title and screen.
const OFFLINE_LINKS = [
    ['reminders', 'common.tabs.reminders', 'reminders/ReminderListScreen'],
    ['members', 'more.memberList', 'more/MemberListScreen'],
    ['reports', 'more.openReports', 'more/OpenReportsScreen'],
    ['settings/blocked', 'more.blockedMembers', 'more/BlockedMembersScreen'],
    ['profile/delete', 'more.deleteAccount', 'more/DeleteAccountScreen'],
];

const OPENED_SCREEN = /(?<=(\.navigate|\.popTo|\{link)\('|openInTab\(navigation, '\w+', ')\w+/g;

beforeAll(() => {
    callAsVisitor.mockRejectedValue(new Failure({ code: 'unreachable' }));
    NetInfo.addEventListener.mockImplementation((listener) => listener({ isConnected: false }));
    I18nManager.isRTL = true;
});

beforeEach(async () => {
    await writeValue(deviceKey('signedIn'), { ...EDITOR, language: 'ar' });
    await writeValue(deviceKey('forum'), { rules: 'Example rules' });
    for (const [name, value] of Object.entries(CACHES)) {
        await writeValue(cacheKey(EDITOR.id, name), value);
    }
    launchApp();
    await screen.findByText('Item 1');
});

test.each(Object.entries(LINKS))('with no network, in Arabic, %s opens', (path, text) =>
    openLink(path, i18n.t(text))
);

test.each(OFFLINE_LINKS)('with no network, in Arabic, %s says so', async (path, title, file) => {
    await openLink(path, i18n.t('common.offlineHelp'));
    expect(screen.getByRole('heading', { name: i18n.t(title) })).toBeOnTheScreen();
    const body = screen.UNSAFE_getByType(require(`../../src/screens/${file}`).default);
    expect(within(body).getByText(i18n.t('common.offlineHelp'))).toBeOnTheScreen();
});

test('each screen that the code opens by name is in a table', () => {
    const { HOME_LINKS } = require('../../src/navigation/memberApp');
    const { OPEN_SCREENS, VisitorNavigator } = require('../../src/navigation/visitorStacks');
    const declared = [...Object.values(HOME_LINKS.screens), VisitorNavigator.links]
        .flatMap(({ screens }) => Object.keys(screens))
        .concat(Object.keys(OPEN_SCREENS));
    const source = `${__dirname}/../../src`;
    const opened = readdirSync(source, { recursive: true })
        .filter((file) => file.endsWith('.js'))
        .flatMap((file) => readFileSync(`${source}/${file}`, 'utf8').match(OPENED_SCREEN) ?? []);
    expect(opened).toEqual(expect.arrayContaining(['newsEditor', 'claimEditor', 'invitations']));
    expect(opened.filter((name) => !declared.includes(name))).toEqual([]);
});

test('a sheet hides its screen from screen readers, until Back closes it', async () => {
    await openLink('chat', 'See you there');
    const listenForBack = jest.spyOn(BackHandler, 'addEventListener');
    await act(async () => fireEvent.press(screen.getByLabelText(i18n.t('attachments.attach'))));
    expect(screen.getByText(i18n.t('pictures.fromLibrary'))).toBeOnTheScreen();
    expect(screen.queryByText('See you there')).toBeNull();
    await act(async () => listenForBack.mock.lastCall[1]());
    expect(screen.getByText('See you there')).toBeOnTheScreen();
});

test('the store starts once, however often Android mounts the app, and signs out offline', async () => {
    expect(NetInfo.addEventListener).toHaveBeenCalledTimes(1);
    await signOut();
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import released from '../../../backend/tests/releases/0.2.0/phone.json';
import i18n from '../../src/locales/i18n';
import { callAsVisitor } from '../../src/services/api/transport';
import { Failure } from '../../src/utils/failures';
import { disk, listKept } from '../support/fakeFileSystem';
import { system } from '../support/fakeNotifications';
import { launchApp, openLink } from '../support/wholeApp';

jest.mock('expo-constants', () => ({ expoConfig: { extra: { hasMapsKey: {} } } }));
jest.mock('react-native-maps', () => ({}));
jest.mock('../../src/services/api/transport');
jest.mock('../../src/services/forumSocket', () => require('../support/fakeForumSocket'));

const press = (element) => act(async () => fireEvent.press(element));

const expectTyped = async (value) =>
    expect(await screen.findByDisplayValue(value)).toBeOnTheScreen();

beforeEach(async () => {
    callAsVisitor.mockRejectedValue(new Failure({ code: 'unreachable' }));
    NetInfo.addEventListener.mockImplementation((listener) => listener({ isConnected: false }));
    system.permission = { status: 'granted' };
    await AsyncStorage.multiSet(Object.entries(released.asyncStorage));
    for (const [uri, bytes] of Object.entries(released.files)) {
        disk.set(uri, Buffer.from(bytes, 'base64'));
    }
    launchApp();
    await screen.findByText('Published news');
});

test('with no network, a released phone shows all that it kept', async () => {
    await openLink('news-editor', i18n.t('news.publish'));
    await expectTyped('Draft news');
    await expectTyped('Draft body');
    expect(screen.getAllByLabelText(/^Picture 1 of 1/)).not.toHaveLength(0);
    await openLink('gathering', 'Coming gathering');
    await openLink('reminders', 'Synced reminder');
    expect(screen.getByText('Unsent reminder')).toBeOnTheScreen();
    await waitFor(() =>
        expect([...system.scheduled.values()].map(({ content }) => content.title)).toContain(
            'Unsent reminder'
        )
    );
    await openLink('reminders/new', i18n.t('reminders.repeat'));
    await expectTyped('Draft reminder');
    await openLink('profile', i18n.t('more.bio'));
    await expectTyped('Unsent name');

    await openLink('chat', i18n.t('attachments.preview.title'));
    await expectTyped('Draft caption');
    await press(screen.getByLabelText(i18n.t('attachments.preview.send')));
    for (const words of ['Where are you?', 'Unsent reply', 'Unsent photo', 'Draft caption']) {
        expect(await screen.findAllByText(words)).not.toHaveLength(0);
    }
    expect(screen.getByText('From a member you blocked')).toBeOnTheScreen();
    fireEvent.changeText(screen.getByDisplayValue('Draft message'), '');
    expect(await screen.findByLabelText(i18n.t('attachments.voice.send'))).toBeOnTheScreen();
    await openLink('chat/poll', i18n.t('chat.poll.addOption'));
    await expectTyped('Draft question');

    // Also ends the account's timers, which would keep Jest from exiting.
    await openLink('more', i18n.t('more.signOut'));
    await press(screen.getByText(i18n.t('more.signOut')));
    await press(await screen.findByText('Sign out anyway'));
    await waitFor(() => expect(listKept()).toEqual([]));
});

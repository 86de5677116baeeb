import NetInfo from '@react-native-community/netinfo';
import { screen } from '@testing-library/react-native';

import { NewsNavigator } from '../../src/navigation/tabStacks';
import { dropSignIn, setSignIn, peekAccessToken } from '../../src/services/api/signInKeeper';
import { callAsVisitor } from '../../src/services/api/transport';
import { cacheKey, deviceKey, writeValue } from '../../src/services/device/storage/keyValueStore';
import { fitToBudget } from '../../src/store/lists/listStorage';
import { Failure } from '../../src/utils/failures';
import { asStoredNews, makeMedia, makeNewsItem } from '../support/exampleNews';
import { phone } from '../support/fakeImage';
import { MEMBER, renderScreen } from '../support/renderScreen';
import { press } from '../support/steps';
import { launchApp, signOut } from '../support/wholeApp';

jest.mock('expo-constants', () => ({ expoConfig: { extra: { hasMapsKey: {} } } }));
jest.mock('expo-image', () => require('../support/fakeImage'));
jest.mock('../../src/services/api/transport');
jest.mock('../../src/services/forumSocket', () => require('../support/fakeForumSocket'));

const ITEM = makeNewsItem(1, { images: ['a', 'b'].map(makeMedia) });
const ACCESS_TOKEN = `.${btoa(JSON.stringify({ sub: MEMBER.id, iat: 0, exp: 900 }))}.`;

const expectShown = async (...names) => {
    for (const name of names) {
        const shown = screen.findAllByTestId(new RegExp(`/media/${name}$`), {
            includeHiddenElements: true,
        });
        expect(await shown).not.toHaveLength(0);
    }
};

const readTheItem = async () => {
    await expectShown('a.webp');
    await press(/^Item 1/, 'link');
    await expectShown('a.jpg', 'b.webp');
};

test('pictures that were seen show after a restart with no network, and go at sign-out', async () => {
    callAsVisitor.mockImplementation(async ({ url }) =>
        url === '/news' ? { items: [ITEM], nextCursor: null } : ITEM
    );
    setSignIn({ accountId: MEMBER.id, accessToken: ACCESS_TOKEN });
    const store = renderScreen(NewsNavigator, { stored: asStoredNews([ITEM]) });
    await readTheItem();
    await writeValue(deviceKey('signedIn'), MEMBER);
    await writeValue(cacheKey(MEMBER.id, 'lists'), fitToBudget(store.getState().lists.queries));
    screen.unmount();
    dropSignIn();

    phone.isOnline = false;
    callAsVisitor.mockRejectedValue(new Failure({ code: 'unreachable' }));
    NetInfo.addEventListener.mockImplementation((listener) => listener({ isConnected: false }));
    launchApp();
    await readTheItem();
    expect(peekAccessToken()).toBeFalsy();

    await signOut();
    expect(phone.disk.size).toBe(0);
});

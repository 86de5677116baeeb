import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';
import { Provider } from 'react-redux';

import PlatformRoot from '../../src/components/common/PlatformRoot';
import ForumNavigation, { loadMemberStore } from '../../src/navigation/ForumNavigation';
import { showNotification } from '../../src/services/device/notifications/notifications';
import { networkChanged } from '../../src/store/connectionSlice';
import { DAY, fromNow, GATHERING, storeGatherings } from '../support/exampleGathering';
import { system, tapNotification } from '../support/fakeNotifications';
import { createOpenStore } from '../support/renderScreen';

jest.mock('../../src/components/gatherings/PinMap', () => () => null);
jest.mock('../../src/screens/news/NewsListScreen', () => () => null);

const findOpenTab = (name) =>
    screen.findByLabelText(name).then((tab) => expect(tab).toBeSelected());

test('a tapped notification opens its place, also when it starts the app', async () => {
    const later = {
        ...GATHERING,
        id: 'later',
        title: 'Film night',
        topic: 'A comedy',
        startsAt: fromNow(9 * DAY),
        endsAt: fromNow(10 * DAY),
    };
    const store = createOpenStore({ stored: storeGatherings(later, GATHERING) });
    store.dispatch(networkChanged(false));
    await loadMemberStore();
    tapNotification('example-reminder@0');
    render(
        <Provider store={store}>
            <PlatformRoot>
                <PaperProvider>
                    <ForumNavigation placeRef={{}} />
                </PaperProvider>
            </PlatformRoot>
        </Provider>
    );
    await findOpenTab('Reminders');
    expect(system.lastResponse).toBeNull();

    await act(async () => tapNotification('news:'));
    await findOpenTab('News');

    // Seeing a session clears its own change of plan, and seeing the list clears the others.
    for (const id of ['moved:later', 'cancelled:two', 'chat:3']) await showNotification({ id });
    await act(async () => tapNotification('moved:later'));
    await findOpenTab('Gathering');
    expect(await screen.findByText('A comedy')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Remind me' })).toBeOnTheScreen();
    await waitFor(() => expect([...system.tray.keys()]).toEqual(['cancelled:two', 'chat:3']));
    fireEvent.press(screen.getByLabelText('Gathering'));
    await waitFor(() => expect([...system.tray.keys()]).toEqual(['chat:3']));
});

import { act, render, screen, waitFor } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';
import { Provider } from 'react-redux';

import PlatformRoot from '../../src/components/common/PlatformRoot';
import ForumNavigation from '../../src/navigation/ForumNavigation';
import { showNotification } from '../../src/services/device/notifications/notifications';
import { networkChanged } from '../../src/store/connectionSlice';
import { system, tapNotification } from '../support/fakeNotifications';
import { createOpenStore } from '../support/renderScreen';

jest.mock('../../src/screens/news/NewsListScreen', () => () => null);
jest.mock('../../src/screens/gatherings/GatheringsScreen', () => () => null);

const findOpenTab = (name) =>
    screen.findByLabelText(name).then((tab) => expect(tab).toBeSelected());

test('a tapped notification opens its tab, also when it starts the app', async () => {
    const store = createOpenStore();
    store.dispatch(networkChanged(false));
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

    await act(async () => tapNotification('cancelled:example-gathering'));
    await findOpenTab('Gathering');

    // Seeing the gatherings clears a change of plan, and nothing else.
    await act(async () => tapNotification('news:'));
    await findOpenTab('News');
    for (const id of ['moved:one', 'cancelled:two', 'chat:3']) await showNotification({ id });
    await act(async () => tapNotification('moved:one'));
    await findOpenTab('Gathering');
    await waitFor(() => expect([...system.tray.keys()]).toEqual(['chat:3']));
});

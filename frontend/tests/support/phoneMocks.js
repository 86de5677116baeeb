// The libraries' own stand-ins for their native halves, where jest-expo has none.
import { format } from 'node:util';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { Platform, ReactNativeVersion } from 'react-native';

import { expectFitForPhone } from './nativeRules';

jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('@react-native-community/netinfo', () =>
    require('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock('react-native-keyboard-controller', () => {
    const mock = require('react-native-keyboard-controller/jest');
    // A drag follows the scroller by its native tag, which a phone would give it.
    mock.KeyboardAwareScrollView.prototype.getScrollableNode = () => 1;
    return mock;
});
jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default
);

// Neither has a stand-in for its Android half.
jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: 'DateTimePicker',
    DateTimePickerAndroid: { open: () => {} },
}));
jest.mock('expo-intent-launcher/build/ExpoIntentLauncher', () => ({
    startActivity: async () => ({}),
}));

jest.mock('@bsky.app/video-compressor', () => ({ probe: jest.fn(), compress: jest.fn() }));
jest.mock('expo-audio', () => require('./fakeAudio'));
jest.mock('expo-background-task', () => require('./fakeBackgroundTask'));
jest.mock('expo-task-manager', () => require('./fakeBackgroundTask'));
jest.mock('expo-file-system', () => require('./fakeFileSystem'));
jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: 'VideoView' }));
jest.mock('expo-notifications', () => require('./fakeNotifications'));

jest.mock('expo-crypto', () => ({
    getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
}));

// Nothing is laid out here, and a list with no size draws no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
    const measure = (height) => () => ({ x: 0, y: 0, width: 400, height });
    return {
        ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
        measureParentSize: measure(900),
        measureFirstChildLayout: measure(900),
        measureItemLayout: measure(80),
    };
});
// The real icon loads its font after the first render, outside any test's control.
jest.mock('@expo/vector-icons/MaterialCommunityIcons', () => {
    const glyphs = require('@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json');
    const Icon = ({ name }) => {
        if (!(name in glyphs)) throw new Error(`There is no icon called ${name}`);
        return null;
    };
    return { __esModule: true, default: Icon };
});

// The preset claims version 1000, and libraries choose their code by it.
const { major, minor, patch } = ReactNativeVersion;
Platform.constants.reactNativeVersion = { major, minor, patch };

// A screen's first render compiles its modules.
configure({ asyncUtilTimeout: 60_000 });

beforeEach(() => AsyncStorage.clear());
afterEach(expectFitForPhone);

// Entrance animations and a list's batches run on timers of their own, which no test awaits.
const ON_OWN_TIMERS = /^(Animated\(|BottomTabView|StackView|VirtualizedList)/;

// React Native tells of many mistakes only on the console, so a word there fails the test. An
// update outside act() is only shown, since it depends on timing.
const complaints = [];
const logError = console.error;
console.error = console.warn = (...parts) => {
    if (!/not wrapped in act/.test(parts[0])) complaints.push(format(...parts));
    else if (!ON_OWN_TIMERS.test(parts[1])) logError(...parts);
};
afterEach(() => expect(complaints.splice(0)).toEqual([]));

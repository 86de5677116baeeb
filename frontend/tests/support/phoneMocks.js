// The libraries' own stand-ins for their native halves, where jest-expo has none.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('@react-native-community/netinfo', () =>
    require('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock('react-native-keyboard-controller', () =>
    require('react-native-keyboard-controller/jest')
);
jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default
);

// Metro takes this from source. In the built copy, Babel does not find its worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
    require('react-native-gesture-handler/src/components/ReanimatedSwipeable')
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

jest.mock('expo-notifications', () => require('./fakeNotifications'));

jest.mock('expo-crypto', () => ({
    getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
}));

// The real icon loads its font after the first render, outside any test's control.
jest.mock('@expo/vector-icons/MaterialCommunityIcons', () => {
    const glyphs = require('@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json');
    const Icon = ({ name }) => {
        if (!(name in glyphs)) throw new Error(`There is no icon called ${name}`);
        return null;
    };
    return { __esModule: true, default: Icon };
});

// A screen's first render compiles its modules.
configure({ asyncUtilTimeout: 30_000 });

beforeEach(() => AsyncStorage.clear());

// Entrance animations and a list's batches run on timers of their own, which no test awaits.
const logError = console.error;
console.error = (...parts) => {
    const isAnimationFrame =
        /not wrapped in act/.test(parts[0]) &&
        /^(Animated\(|StackView|VirtualizedList)/.test(parts[1]);
    if (!isAnimationFrame) logError(...parts);
};

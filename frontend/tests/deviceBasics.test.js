import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { recordError } from '@react-native-firebase/crashlytics';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';
import { impactAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SecureStore from 'expo-secure-store';
import { AppState, I18nManager } from 'react-native';

import CrashGuard from '../src/components/common/CrashGuard';
import '../src/locales/i18n';
import { reportCrash, startCrashReports } from '../src/services/device/crashReports';
import { watchForeground } from '../src/services/device/foreground';
import { vibrate } from '../src/services/device/interaction/haptics';
import {
    applyLayoutDirection,
    takeStateBeforeReload,
} from '../src/services/device/interaction/layoutDirection';
import { convertScrollOffset } from '../src/services/device/interaction/sideScrolling';
import { watchNetwork } from '../src/services/device/networkStatus';
import { keepScreenAwake } from '../src/services/device/screenWake';
import {
    accountKey,
    cacheKey,
    readValue,
    writeValue,
} from '../src/services/device/storage/keyValueStore';
import {
    forgetRefreshToken,
    getRefreshProof,
    keepRefreshToken,
} from '../src/services/device/storage/refreshTokenVault';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));
jest.mock('expo-haptics');
jest.mock('expo-keep-awake');
jest.mock('expo-secure-store');
jest.mock('@react-native-firebase/crashlytics', () => ({
    getCrashlytics: jest.fn(),
    recordError: jest.fn(),
}));

beforeEach(() => [reloadAppAsync, recordError].forEach((mock) => mock.mockReset()));

test('a full store drops the caches and keeps unsent work', async () => {
    await writeValue(cacheKey('a', 'news'), ['cached']);
    await writeValue(accountKey('a', 'first'), 'unsent');
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
    await writeValue(accountKey('a', 'second'), 'unsent too');

    expect(await readValue(cacheKey('a', 'news'))).toBeNull();
    expect(await readValue(accountKey('a', 'first'))).toBe('unsent');
    expect(await readValue(accountKey('a', 'second'))).toBe('unsent too');
});

test('the refresh token lives in the secure store alone, and waits for no shared thread', async () => {
    const vault = new Map();
    SecureStore.setItem.mockImplementation((key, value) => vault.set(key, value));
    SecureStore.getItem.mockImplementation((key) => vault.get(key) ?? null);
    SecureStore.deleteItemAsync.mockImplementation(async (key) => vault.delete(key));

    await keepRefreshToken('example-token');
    expect(await getRefreshProof()).toEqual({ refreshToken: 'example-token' });
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    await forgetRefreshToken();
    expect(await getRefreshProof()).toEqual({ refreshToken: null });
});

test('a token that the keystore can no longer read counts as none', async () => {
    SecureStore.getItem.mockImplementationOnce(() => {
        throw new Error('Could not decrypt the value');
    });
    expect(await getRefreshProof()).toEqual({ refreshToken: null });
});

test('an unknown network counts as a network, and no other host is probed', () => {
    const seen = [];
    watchNetwork((hasNetwork) => seen.push(hasNetwork));
    const [listener] = NetInfo.addEventListener.mock.lastCall;
    [null, false, true].forEach((isConnected) =>
        listener({ isConnected, isInternetReachable: false })
    );

    expect(seen.slice(-3)).toEqual([true, false, true]);
    expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe('/health');
});

test('going to the background and back is told', () => {
    const seen = [];
    watchForeground((isInFront) => seen.push(isInFront));
    ['background', 'active'].forEach((state) => AppState.addEventListener.mock.lastCall[1](state));
    expect(seen).toEqual([false, true]);
});

test('the screen stays awake until it is let go, and a phone may refuse that or to vibrate', async () => {
    const settle = () => new Promise(setImmediate);
    activateKeepAwakeAsync.mockResolvedValueOnce().mockRejectedValueOnce(new Error('No activity'));
    impactAsync.mockRejectedValue(new Error('No vibrator'));

    const letGo = keepScreenAwake('recording');
    keepScreenAwake('refused')();
    vibrate();
    await settle();
    expect(impactAsync).toHaveBeenCalledTimes(1);
    expect(deactivateKeepAwake).not.toHaveBeenCalled();
    letGo();
    await settle();
    expect(deactivateKeepAwake.mock.calls).toEqual([['recording']]);
});

test('a mirrored scroller starts at its far end', () => {
    const convert = (direction) => convertScrollOffset(100, { range: 900, direction });
    expect([convert('ltr'), convert('rtl')]).toEqual([100, 800]);
});

describe('the layout direction', () => {
    const navigationState = { routes: [{ name: 'Settings' }] };
    const prepareReload = async () => navigationState;

    test('needs no reload while it stays the same', async () => {
        await applyLayoutDirection({ direction: 'ltr', prepareReload });
        expect(reloadAppAsync).not.toHaveBeenCalled();
    });

    test('changes by one reload, which comes back on the same screen and never loops', async () => {
        const forceRTL = jest.spyOn(I18nManager, 'forceRTL');
        await applyLayoutDirection({ direction: 'rtl', prepareReload });
        expect(forceRTL).toHaveBeenLastCalledWith(true);

        expect(await takeStateBeforeReload()).toEqual(navigationState);
        await applyLayoutDirection({ direction: 'rtl', prepareReload });
        expect(reloadAppAsync).toHaveBeenCalledTimes(1);
        expect(await takeStateBeforeReload()).toBeUndefined();
    });
});

describe('a crash', () => {
    const error = new TypeError('Cannot show "call me on 0501234567"\nsecond line');

    test('is not reported by a build without Firebase', async () => {
        Constants.expoConfig.extra.hasCrashReports = false;
        await reportCrash(error);
        expect(recordError).not.toHaveBeenCalled();
    });

    test('is reported without its message, and a failed report is silent', async () => {
        Constants.expoConfig.extra.hasCrashReports = true;
        recordError.mockImplementation(() => {
            throw new Error('No Firebase app');
        });
        await reportCrash(error);

        const [, { message, stack }] = recordError.mock.lastCall;
        expect(message).toBe('TypeError');
        expect(stack).toContain('deviceBasics.test.js');
        expect(stack).not.toMatch(/0501234567|second line/);
    });

    test('outside any screen loses its message too', async () => {
        Constants.expoConfig.extra.hasCrashReports = true;
        const original = ErrorUtils.getGlobalHandler();
        const crashlyticsHandler = jest.fn();
        ErrorUtils.setGlobalHandler(crashlyticsHandler);
        await startCrashReports();
        ErrorUtils.getGlobalHandler()(error, true);
        ErrorUtils.setGlobalHandler(original);

        expect(crashlyticsHandler).toHaveBeenCalledWith(new Error('TypeError'), true);
    });

    test('in a promise that nothing handles is reported by a store build', async () => {
        Constants.expoConfig.extra.hasCrashReports = true;
        const enablePromiseRejectionTracker = jest.fn();
        const original = ErrorUtils.getGlobalHandler();
        Object.assign(global, {
            __DEV__: false,
            HermesInternal: { enablePromiseRejectionTracker },
        });
        await startCrashReports();
        Object.assign(global, { __DEV__: true, HermesInternal: undefined });
        ErrorUtils.setGlobalHandler(original);

        const [{ allRejections, onUnhandled }] = enablePromiseRejectionTracker.mock.lastCall;
        expect(allRejections).toBe(true);
        [error, 'call me on 0501234567', undefined].forEach((reason, id) =>
            onUnhandled(id, reason)
        );
        const reports = recordError.mock.calls.map(([, report]) => report);
        expect(reports.map(({ message }) => message)).toEqual(['TypeError', 'Error', 'Error']);
        expect(reports.map(({ stack }) => stack).join()).not.toMatch(/0501234567/);
    });

    test('shows a friendly screen that restarts the app', () => {
        const silenced = jest.spyOn(console, 'error').mockImplementation(() => {});
        const Broken = () => {
            throw error;
        };
        render(
            <CrashGuard>
                <Broken />
            </CrashGuard>
        );
        fireEvent.press(screen.getByRole('button', { name: 'Restart' }));
        expect(reloadAppAsync).toHaveBeenCalled();
        silenced.mockRestore();
    });
});

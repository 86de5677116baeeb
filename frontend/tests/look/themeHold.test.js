import { act, fireEvent, screen } from '@testing-library/react-native';
import { Appearance, AppState, Platform } from 'react-native';

import VoiceRecorder from '../../src/components/chat/recorder/VoiceRecorder';
import ThemeRoot from '../../src/components/common/ThemeRoot';
import ChangeEmailScreen from '../../src/screens/more/ChangeEmailScreen';
import { opened, resetAudio } from '../support/fakeAudio';
import { showScreen } from '../support/renderScreen';
import { control, settle } from '../support/steps';

const phone = { system: 'light', asked: 'unspecified', listener: null };
const getScheme = () => (phone.asked === 'unspecified' ? phone.system : phone.asked);
const changePhone = (change) => {
    const before = getScheme();
    Object.assign(phone, change);
    if (getScheme() !== before) phone.listener({ colorScheme: getScheme() });
};
const setSun = () => settle(() => changePhone({ system: 'dark' }));
const getHeldScheme = () => Platform.select({ android: 'light', ios: 'dark' });

const show = (Screen, props) =>
    showScreen((screenProps) => (
        <ThemeRoot>
            <Screen {...screenProps} {...props} />
        </ThemeRoot>
    ));

beforeEach(() => {
    resetAudio();
    AppState.currentState = 'active';
    Object.assign(phone, { system: 'light', asked: 'unspecified' });
    jest.spyOn(Appearance, 'getColorScheme').mockImplementation(getScheme);
    jest.spyOn(Appearance, 'setColorScheme').mockImplementation((asked) => changePhone({ asked }));
    jest.spyOn(Appearance, 'addChangeListener').mockImplementation((listener) => {
        phone.listener = listener;
        return { remove: () => {} };
    });
});

test('a recording goes on through a change of the system’s theme', async () => {
    const onSend = jest.fn();
    const touch = (handler) =>
        settle(() =>
            control(/^(Record voice|Send recording)$/).props[`onResponder${handler}`]({
                nativeEvent: { pageX: 200, pageY: 700 },
            })
        );
    const hear = (seconds) =>
        act(() => opened.recordings.at(-1).tell({ durationMillis: seconds * 1000, metering: -20 }));
    await show(VoiceRecorder, { onSend, onActiveChange: () => {} });
    await touch('Grant');
    await hear(2);
    await setSun();
    expect(getScheme()).toBe(getHeldScheme());

    await hear(5);
    await touch('Release');
    expect(onSend.mock.lastCall[0].attachment.file.durationSec).toBe(5);
    expect(getScheme()).toBe('dark');
});

test('a form with no draft keeps what is typed, and the theme follows once it is empty', async () => {
    const type = (words) =>
        settle(() => fireEvent.changeText(screen.getByLabelText(/^New email/), words));
    await show(ChangeEmailScreen);
    await type('new@example.org');
    await setSun();
    expect(screen.getByDisplayValue('new@example.org')).toBeOnTheScreen();
    expect(getScheme()).toBe(getHeldScheme());

    await type('');
    expect(getScheme()).toBe('dark');
});

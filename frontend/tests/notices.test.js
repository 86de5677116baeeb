import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { StyleSheet, Text } from 'react-native';

import AppNotices from '../src/components/common/AppNotices';
import BehindOverlays from '../src/components/ui/overlays/BehindOverlays';
import ConfirmDialog from '../src/components/ui/overlays/ConfirmDialog';
import { useBarsSize, useCountedBar } from '../src/hooks/useBarSizes';
import TabScene from '../src/navigation/TabScene';
import { noticeShown, offerUndo } from '../src/store/noticeSlice';

import { renderScreen } from './support/renderScreen';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const offer = (store) => {
    let answer;
    act(() => void (answer = store.dispatch(offerUndo('Deleted'))));
    return answer;
};

test('an offer to undo is taken by its button, and lapses with time or another offer', async () => {
    const store = renderScreen(AppNotices);
    const taken = offer(store);
    act(() => jest.advanceTimersByTime(9000));
    fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
    expect(await taken).toBe(true);
    expect(screen.queryByText('Deleted')).toBeNull();

    const replaced = offer(store);
    const lapsed = offer(store);
    act(() => jest.advanceTimersByTime(10_000));
    expect([await replaced, await lapsed]).toEqual([false, false]);
    expect(screen.queryByText('Deleted')).toBeNull();
});

test('an offer to undo comes back after a notice that covered it', async () => {
    const store = renderScreen(AppNotices);
    const taken = offer(store);
    act(() => void store.dispatch(noticeShown('Copied')));
    expect(screen.getByText('Copied')).toBeOnTheScreen();
    act(() => jest.advanceTimersByTime(5000));
    fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
    expect(await taken).toBe(true);
});

test('a notice over the tabs lies above their bar, in room that they make for it', () => {
    const Tabs = () => {
        useCountedBar('tabs', 60);
        return <Text>Room for {useBarsSize('notice') ?? 'nothing'}</Text>;
    };
    const store = renderScreen(() => (
        <>
            <TabScene>
                <Tabs />
            </TabScene>
            <AppNotices />
        </>
    ));
    offer(store);
    const strip = screen.root.find(
        ({ type, props }) =>
            type === 'View' && props.onLayout && StyleSheet.flatten(props.style)?.bottom === 60
    );
    fireEvent(strip, 'layout', { nativeEvent: { layout: { height: 72 } } });
    expect(screen.getByText('Room for 72')).toBeOnTheScreen();
    act(() => jest.advanceTimersByTime(1000));
    expect(screen.queryByTestId('tap-shield')).toBeNull();
    fireEvent.press(screen.getByRole('button', { name: 'Hide notice' }));
    expect(screen.getByText('Room for nothing')).toBeOnTheScreen();
    expect(screen.getByTestId('tap-shield')).toBeOnTheScreen();
    act(() => jest.advanceTimersByTime(400));
    expect(screen.queryByTestId('tap-shield')).toBeNull();
});

test('a screen reader finds a notice while a dialog hides the screen', () => {
    const store = renderScreen(() => (
        <BehindOverlays testID="behind">
            <ConfirmDialog title="Sure?" confirmLabel="Yes" />
            <AppNotices />
        </BehindOverlays>
    ));
    act(() => void store.dispatch(noticeShown('Copied')));
    const hidden = { includeHiddenElements: true };
    expect(screen.queryByTestId('behind')).toBeNull();
    expect(within(screen.getByTestId('behind', hidden)).queryByText('Copied', hidden)).toBeNull();

    fireEvent.press(screen.getByRole('button', { name: 'Hide notice' }));
    expect(screen.queryByText('Copied')).toBeNull();
});

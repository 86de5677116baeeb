import { fireEvent, screen } from '@testing-library/react-native';

import GlyphButton from '../src/components/ui/buttons/GlyphButton';
import TapGuard from '../src/components/ui/TapGuard';

import { renderScreen } from './support/renderScreen';

const toEvent = (pageX, timestamp) => ({ nativeEvent: { pageX, pageY: 100, timestamp } });

/** Touches the screen as the system would, and says whether a control could have the touch. */
const touch = ({ at, x = 100, heldMs = 50, endX = x, on }) => {
    const guard = screen.getByTestId('tap-guard').props;
    const isTaken = guard.onStartShouldSetResponderCapture(toEvent(x, at));
    if (on) fireEvent(screen.getByLabelText(on), 'pressIn');
    guard.onTouchEnd(toEvent(endX, at + heldMs));
    return !isTaken;
};

beforeEach(() =>
    renderScreen(() => (
        <TapGuard>
            <GlyphButton icon="close" label="Delete" />
            <GlyphButton icon="chevron-right" label="Next" isRepeatable />
        </TapGuard>
    ))
);

test.each([100, 300])('a second tap after %d ms reaches nothing, and a later one does', (gap) => {
    expect(touch({ at: 0, on: 'Delete' })).toBe(true);
    expect(touch({ at: 50 + gap, x: 115 })).toBe(false);
    expect(touch({ at: 500 })).toBe(true);
});

test.each([
    ['a tap on the next control', { x: 144 }],
    ['a tap on a control that repeats', { on: 'Next' }],
    ['a swipe', { x: 200, endX: 100 }],
    ['a long press', { heldMs: 600 }],
])('a tap counts straight after %s', (_, first) => {
    touch({ at: 0, ...first });
    expect(touch({ at: (first.heldMs ?? 50) + 100 })).toBe(true);
});

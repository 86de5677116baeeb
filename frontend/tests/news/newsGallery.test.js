import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import NewsGallery from '../../src/components/news/NewsGallery';
import { COLUMN_WIDTH } from '../../src/constants/theme';
import { makeMedia } from '../support/exampleNews';
import { showScreen } from '../support/renderScreen';

const { scrollTo } = ScrollView.prototype;
const gallery = () => screen.getByTestId('news-gallery');
const scrollEvent = (x) => ({ nativeEvent: { contentOffset: { x } } });
const swipe = () => fireEvent(gallery(), 'touchMove');
const choose = (number) =>
    fireEvent.press(screen.getByRole('radio', { name: `Picture ${number} of 3` }));
const pass = (ms) => act(() => jest.advanceTimersByTime(ms));
const listTargets = () => scrollTo.mock.calls.map(([{ x }]) => x / COLUMN_WIDTH + 1);

beforeEach(async () => {
    jest.useFakeTimers();
    await showScreen(() => <NewsGallery images={['a', 'b', 'c'].map(makeMedia)} />);
    scrollTo.mockClear();
});

test('the gallery shows a picture chosen during a swipe once that has settled', () => {
    swipe();
    choose(3);
    for (let x = 300; x < 700; x += 40) {
        fireEvent.scroll(gallery(), scrollEvent(x));
        pass(50);
    }
    expect(listTargets()).toEqual([]);
    pass(200);
    expect(listTargets()).toEqual([3]);
});

test('it forgets that choice at another swipe, and when it is left', () => {
    swipe();
    choose(3);
    swipe();
    pass(200);

    swipe();
    choose(2);
    const { onScroll } = gallery().props;
    screen.unmount();
    onScroll(scrollEvent(0));
    pass(200);
    expect(listTargets()).toEqual([]);
});

test('it adds up quick steps, as far as its last picture', () => {
    const step = (name) => fireEvent.press(screen.getByRole('button', { name }));
    ['Next picture', 'Next picture', 'Next picture'].forEach(step);
    fireEvent.scroll(gallery(), scrollEvent(2 * COLUMN_WIDTH));
    fireEvent.scroll(gallery(), scrollEvent(COLUMN_WIDTH));
    step('Previous picture');
    expect(listTargets()).toEqual([2, 3, 3, 1]);
});

// The native half of the room's list. phoneMocks.js gives the list and its rows these heights.
import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

const LIST_HEIGHT = 900;
const ROW_HEIGHT = 80;

const getRows = () => screen.UNSAFE_getByType(FlashList).props.data;
const offsets = new WeakMap();
const findList = () => screen.queryByLabelText('Conversation', { includeHiddenElements: true });

const moveTo = (wanted) => {
    const list = findList();
    if (!list) return;
    const height = getRows().length * ROW_HEIGHT;
    const y = Math.max(0, Math.min(wanted, height - LIST_HEIGHT));
    offsets.set(list, y);
    fireEvent.scroll(list, {
        nativeEvent: {
            contentOffset: { x: 0, y },
            contentSize: { width: 400, height },
            layoutMeasurement: { width: 400, height: LIST_HEIGHT },
        },
    });
};

/** Has the scroll view answer each command with a scroll event, a moment later, as a phone's does. */
export const obeyScrollCommands = () => {
    const { scrollTo, scrollToEnd } = ScrollView.prototype;
    scrollTo.mockImplementation(({ y }) => setTimeout(() => moveTo(y), 16));
    scrollToEnd.mockImplementation(() => setTimeout(() => moveTo(Infinity), 16));
};

const getOffset = () => offsets.get(findList()) ?? 0;

export const dragByRows = (count) => moveTo(getOffset() + count * ROW_HEIGHT);

/** The seqs of the rows that are on the screen. More than these are mounted. */
export const listShownSeqs = () => {
    const [top, bottom] = [getOffset(), getOffset() + LIST_HEIGHT].map((y) => y / ROW_HEIGHT);
    return getRows()
        .slice(Math.floor(top), Math.ceil(bottom))
        .map(({ seq }) => seq);
};

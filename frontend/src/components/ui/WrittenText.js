import { findTextDirection } from '../../../../common/text';
import { findPhoneNumbers } from '../../utils/text/phoneNumbers';
import { cutAt } from '../../utils/text/textRanges';

import AppText from './AppText';
import PhoneNumber from './PhoneNumber';

const markPhoneNumbers = (text) => {
    const numbers = findPhoneNumbers(text);
    if (numbers.length === 0) return text;
    return cutAt(numbers, 0, text.length).map(({ start, end, range }) => {
        const part = text.slice(start, end);
        return range ? <PhoneNumber key={start}>{part}</PhoneNumber> : part;
    });
};

/** What a member wrote, in its own direction. Give `children` to decorate parts of `text`. */
const WrittenText = ({ text, children = markPhoneNumbers(text), ...rest }) => (
    <AppText direction={findTextDirection(text)} {...rest}>
        {children}
    </AppText>
);

export default WrittenText;

import { screen } from '@testing-library/react-native';

import LinkedText from '../../src/components/common/LinkedText';
import WrittenText from '../../src/components/ui/WrittenText';
import { findPhoneNumbers } from '../../src/utils/text/phoneNumbers';
import { renderScreen } from '../support/renderScreen';

const findIn = (written) => {
    const text = `اتصل على ${written} غدا`;
    return findPhoneNumbers(text).map(({ start, end }) => text.slice(start, end));
};

test.each([
    '+962 79 123 4567',
    '+962791234567',
    '+٩٦٢-٧٩-١٢٣-٤٥٦٧',
    '٠٧٩ ١٢٣ ٤٥٦٧',
    '079-1234567',
    '06 12 34 56 78',
    '(06) 123 4567',
    '+1 (555) 123-4567',
    '9876 5432',
])('%s is a phone number, also between two times', (number) => {
    expect(findIn(number)).toEqual([number]);
    expect(findIn(`9:15 ${number} 10:30`)).toEqual([number]);
});

test.each([
    '5 - 7',
    '٥-٧',
    '2020-2024',
    '1000 - 2000',
    '09:00-11:30',
    '06-01-2027',
    '2027-01-06',
    '10 20 30 40 50',
    '100 200 300',
    '2026 2027',
    '09 10 11 12 13',
    '01-02-2027 10',
    '0661234567 10',
    '+5',
    'SA03 8000 0000 6080 1016 7519',
])('%s is left as it is', (written) => expect(findIn(written)).toEqual([]));

test('a number is forced left to right, around a search mark and never inside a link', () => {
    const text = 'اتصل على ٠٧٩ ١٢٣ ٤٥٦٧ أو example.org/رقم/079-123-4567';
    renderScreen(() => (
        <>
            <WrittenText text="هاتف 06 123 4567" />
            <LinkedText text={text} highlight="على 079" />
        </>
    ));
    const force = (number) => `\u2066\u202D${number}\u202C\u2069`;
    expect(screen.getByText(`هاتف ${force('06 123 4567')}`)).toBeOnTheScreen();
    expect(screen.getByText(text.replace('٠٧٩ ١٢٣ ٤٥٦٧', force))).toBeOnTheScreen();
    expect(screen.getAllByTestId('match').map(({ props }) => props.children)).toEqual([
        'على ',
        '٠٧٩',
    ]);
    expect(screen.getByRole('link')).toHaveTextContent('example.org/رقم/079-123-4567');
});

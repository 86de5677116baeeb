// An isolate with an override inside: in an isolate alone, groups of Arabic-Indic digits still swap.
const PhoneNumber = ({ children }) => (
    <>
        {'\u2066\u202D'}
        {children}
        {'\u202C\u2069'}
    </>
);

export default PhoneNumber;

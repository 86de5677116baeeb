// Markup, so that a selection copies no invisible characters.
const PhoneNumber = ({ children }) => <bdo dir="ltr">{children}</bdo>;

export default PhoneNumber;

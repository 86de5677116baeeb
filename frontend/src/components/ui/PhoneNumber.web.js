const KEPT_ON_ONE_LINE = { display: 'inline-block' };

// Markup, so that a selection copies no invisible characters.
const PhoneNumber = ({ children }) => (
    <bdo dir="ltr" style={KEPT_ON_ONE_LINE}>
        {children}
    </bdo>
);

export default PhoneNumber;

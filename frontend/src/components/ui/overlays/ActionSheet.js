import MenuRow from '../buttons/MenuRow';

import BottomSheet from './BottomSheet';

/** `actions` are MenuRow props; falsy ones are left out. Choosing one closes the sheet. */
const ActionSheet = ({ actions, children, ...sheet }) => (
    <BottomSheet {...sheet}>
        {children}
        {actions.filter(Boolean).map(({ onPress, ...row }) => (
            <MenuRow
                key={row.label}
                {...row}
                onPress={() => {
                    sheet.onClose();
                    onPress();
                }}
            />
        ))}
    </BottomSheet>
);

export default ActionSheet;

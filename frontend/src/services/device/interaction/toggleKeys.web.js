const TOGGLE_ROLES = ['checkbox', 'radio', 'switch'];

/** react-native-web presses these on Enter alone, and Space would scroll the page. */
export const getToggleKeyProps = ({ role, disabled, onPress }) =>
    TOGGLE_ROLES.includes(role) && {
        onKeyDown: (event) => {
            if (event.key !== ' ') return;
            event.preventDefault();
            if (!disabled && !event.repeat) onPress?.(event);
        },
    };

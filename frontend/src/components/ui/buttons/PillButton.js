import { inks, styles } from '../../../styles/components/ui/buttons/PillButtonStyles';
import AppText from '../AppText';
import Glyph from '../Glyph';
import Spinner from '../Spinner';

import Tappable from './Tappable';

/** `look` is filled, outlined, plain, danger, plainDanger or onNavy. */
const PillButton = ({ label, icon, look = 'filled', isBusy, onPress, style, ...rest }) => {
    const color = inks[look];
    return (
        <Tappable
            aria-label={label}
            aria-busy={isBusy}
            onPress={isBusy ? undefined : onPress}
            style={[styles.pill, styles[look], style]}
            {...rest}
        >
            {isBusy ? (
                <Spinner color={color} />
            ) : (
                icon && <Glyph name={icon} size={20} color={color} />
            )}
            <AppText variant="strong" isCentred style={[styles.label, { color }]}>
                {label}
            </AppText>
        </Tappable>
    );
};

export default PillButton;

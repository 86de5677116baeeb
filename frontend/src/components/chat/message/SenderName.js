import { useRowTranslation } from '../../../hooks/useRowTranslation';
import { styles } from '../../../styles/components/chat/message/MessageBubbleStyles';
import { getSenderName } from '../../../utils/roomLayout';
import WrittenText from '../../ui/WrittenText';

/** Sits at the layout's start, but is cut short at its own end, whichever way it runs. */
const SenderName = ({ message, style, ...text }) => {
    const { t } = useRowTranslation();
    return (
        <WrittenText
            text={getSenderName(t, message)}
            variant="label"
            numberOfLines={1}
            style={[styles.name, style]}
            {...text}
        />
    );
};

export default SenderName;

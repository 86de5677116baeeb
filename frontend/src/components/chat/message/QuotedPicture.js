import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectRowById } from '../../../store/room/roomSelectors';
import { styles } from '../../../styles/components/chat/message/MessageQuoteStyles';
import { isPictured } from '../../../utils/chat/albums';
import { Thumbnail } from '../albums/MediaTile';

/** Shows which photo or video a quote means. A quote has no media, so its message must be loaded. */
const QuotedPicture = ({ quote }) => {
    const isWanted = isPictured(quote) && !quote.isBlocked && !quote.deletedAt;
    const row = useSelector((state) => isWanted && selectRowById(state, quote.id));
    if (!row) return null;
    return (
        <View aria-hidden testID="quoted-picture" style={styles.picture}>
            <Thumbnail row={row} />
        </View>
    );
};

export default QuotedPicture;

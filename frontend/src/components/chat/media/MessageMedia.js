import { useContext } from 'react';
import { View } from 'react-native';

import { colors } from '../../../constants/theme';
import { useRowTranslation } from '../../../hooks/chat/useRowTranslation';
import { getInks, styles } from '../../../styles/components/chat/media/MessageMediaStyles';
import { isPictured } from '../../../utils/chat/albums';
import { fitMediaBox } from '../../../utils/media/mediaFormats';
import { getShownMedia } from '../../../utils/media/shownMedia';
import Picture from '../../pictures/Picture';
import Tappable from '../../ui/buttons/Tappable';

import FileCard from './FileCard';
import { OpenMediaContext } from './mediaContexts';
import { CancelUploadButton } from './TransferButton';
import VideoClip from './VideoClip';
import VoiceNote from './VoiceNote';

const WIDEST_CARD = 260;

const Photo = ({ message, media, onLongPress, style, children }) => {
    const { t } = useRowTranslation();
    const openPhoto = useContext(OpenMediaContext);
    return (
        <View style={style}>
            <Tappable
                aria-label={t('attachments.openPhoto')}
                onPress={() => openPhoto(message.key)}
                onLongPress={onLongPress}
                style={styles.cover}
            >
                <Picture media={media} isFull={media.animated} style={styles.cover} />
            </Tappable>
            {children}
        </View>
    );
};

const VIEWS = { image: Photo, video: VideoClip, voice: VoiceNote, file: FileCard };

/** The photo, video, voice note or file of a row, sent or not, at a size known before it loads. */
const MessageMedia = ({ message, isOwn, maxWidth, highlight, onLongPress }) => {
    const media = getShownMedia(message);
    const Content = VIEWS[message.type];
    const isVisual = isPictured(message);
    const inks = getInks(isOwn);
    const size = isVisual
        ? [styles.frame, fitMediaBox(media, maxWidth)]
        : { width: Math.min(maxWidth, WIDEST_CARD) };

    // The key stops a recycled row from inheriting another message's player or download.
    return (
        <Content
            key={message.key}
            message={message}
            media={media}
            isOwn={isOwn}
            highlight={highlight}
            onLongPress={onLongPress}
            style={size}
        >
            {message.localStatus === 'pending' && (
                <CancelUploadButton
                    clientId={message.clientId}
                    isPreparing={message.attachment?.needsPreparing}
                    style={isVisual && styles.corner}
                    color={isVisual ? colors.onPrimary : inks.strong}
                    backgroundColor={isVisual ? colors.scrim : inks.wash}
                />
            )}
        </Content>
    );
};

export default MessageMedia;

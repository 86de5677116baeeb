import { useTranslation } from 'react-i18next';

import { styles } from '../../../styles/components/chat/albums/AlbumStyles';
import { getShownMedia } from '../../../utils/media/shownMedia';
import WrittenText from '../../ui/WrittenText';
import PreviewFrame from '../attachments/PreviewFrame';

import VideoClip from './VideoClip';

/** Plays a video whose tile is too small for a player. */
const VideoViewer = ({ row, onClose }) => (
    <PreviewFrame
        label={useTranslation().t('attachments.video.name')}
        foot={
            row.text && (
                <WrittenText
                    text={row.text}
                    tone="inverse"
                    numberOfLines={4}
                    style={styles.caption}
                />
            )
        }
        onClose={onClose}
    >
        <VideoClip media={getShownMedia(row)} fit="contain" playsAtOnce style={styles.stage} />
    </PreviewFrame>
);

export default VideoViewer;

import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectIsUnheard } from '../../../store/room/heardNotes';
import { styles } from '../../../styles/components/chat/media/VoicePlayerStyles';
import { displayFileName } from '../../../utils/media/fileNames';
import { toNote } from '../../../utils/media/shownMedia';
import LinkedText from '../../common/LinkedText';

import VoicePlayer from './VoicePlayer';

/** A row's voice note. One that was an audio file has that file's name above it. */
const VoiceNote = ({ message, media, highlight, ...player }) => {
    const isUnheard = useSelector((state) => selectIsUnheard(state, message));
    const controls = (
        <VoicePlayer
            note={toNote(message)}
            waveform={media.waveform}
            isUnheard={isUnheard}
            {...player}
        />
    );
    if (!message.fileName) return controls;
    return (
        <View style={[styles.named, player.style]}>
            <LinkedText
                text={displayFileName(message.fileName)}
                highlight={highlight}
                hasLinks={false}
                variant="label"
                tone={player.isOwn ? 'inverse' : 'normal'}
                numberOfLines={highlight ? undefined : 2}
            />
            {controls}
        </View>
    );
};

export default VoiceNote;

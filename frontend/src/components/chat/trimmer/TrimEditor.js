import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { colors } from '../../../constants/theme';
import { styles } from '../../../styles/components/chat/trimmer/VideoTrimmerStyles';
import { formatDuration } from '../../../utils/media/mediaFormats';
import AppText from '../../ui/AppText';
import GlyphButton from '../../ui/buttons/GlyphButton';

import TrimBar from './TrimBar';
import TrimSurface from './TrimSurface';

/** Shows the frame under the handle that last moved, and plays the chosen `range`. */
const TrimEditor = ({ uri, clip, range, onChange }) => {
    const { t } = useTranslation();
    const [cue, setCue] = useState({ seconds: range.start, plays: false });
    const [playedSec, setPlayedSec] = useState(null);
    const [isUnplayable, setUnplayable] = useState(false);

    const stopAt = (seconds) => {
        setCue({ seconds, plays: false });
        setPlayedSec(null);
    };
    const rewind = () => stopAt(range.start);
    const toggle = () => setCue({ seconds: playedSec ?? range.start, plays: !cue.plays });
    const follow = (seconds) => {
        if (!cue.plays) return;
        // A report from before the jump to the start can still be on its way.
        if (seconds < range.end) setPlayedSec(Math.max(seconds, range.start));
        else if (playedSec !== null) rewind();
    };
    const change = (next, edge) => {
        onChange(next);
        stopAt(next[edge]);
    };

    return (
        <>
            <View style={styles.stage}>
                {isUnplayable ? (
                    <AppText tone="inverseMuted" isCentred style={styles.note}>
                        {t('attachments.trim.noPicture')}
                    </AppText>
                ) : (
                    <TrimSurface
                        uri={uri}
                        cue={cue}
                        onProgress={follow}
                        onEnded={() => cue.plays && rewind()}
                        onError={() => setUnplayable(true)}
                    />
                )}
            </View>
            <View style={styles.summary}>
                <GlyphButton
                    icon={cue.plays ? 'pause' : 'play'}
                    label={t(cue.plays ? 'attachments.pause' : 'attachments.trim.play')}
                    color={colors.onPrimary}
                    disabled={isUnplayable}
                    onPress={toggle}
                    style={styles.play}
                />
                <AppText variant="small" tone="inverse" style={styles.length}>
                    {t('attachments.trim.length', {
                        length: formatDuration(range.end - range.start),
                        most: formatDuration(clip.longestSec),
                    })}
                </AppText>
            </View>
            <TrimBar
                clip={clip}
                range={range}
                playedSec={playedSec ?? range.start}
                onChange={change}
            />
        </>
    );
};

export default TrimEditor;

import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { colors } from '../../../constants/theme';
import { silenceSound } from '../../../services/audioFocus';
import { canCompress } from '../../../services/device/media/videoCompression';
import { readOutline, trimVideo } from '../../../services/videoTrimming';
import { styles } from '../../../styles/components/chat/trimmer/VideoTrimmerStyles';
import { describeFailure } from '../../../utils/failures';
import { getFirstRange, toClip } from '../../../utils/media/trimRange';
import AppText from '../../ui/AppText';
import PillButton from '../../ui/buttons/PillButton';
import Callout from '../../ui/Callout';
import Spinner from '../../ui/Spinner';
import PreviewFrame from '../attachments/PreviewFrame';

import TrimEditor from './TrimEditor';

const Waiting = ({ text }) => (
    <View style={styles.stage}>
        <Spinner color={colors.onPrimary} />
        <AppText variant="label" tone="inverse" isCentred>
            {text}
        </AppText>
    </View>
);

/**
 * Full screen while it is mounted. `onTrimmed` gets a scratch file with the chosen part of `file`.
 * With `mustFitAsItIs`, or where it can't be compressed, the part also keeps to the size limit.
 */
const VideoTrimmer = ({ file, mustFitAsItIs, onTrimmed, onClose }) => {
    const { t } = useTranslation();
    const [clip, setClip] = useState(null);
    const [chosen, choose] = useState(null);
    const [percent, setPercent] = useState(null);
    const [failure, setFailure] = useState(null);
    const [cutting, setCutting] = useState(null);
    const range = chosen ?? (clip && getFirstRange(clip));

    useEffect(() => {
        Keyboard.dismiss();
        silenceSound();
    }, []);
    useEffect(() => () => cutting?.abort(), [cutting]);
    useEffect(() => {
        Promise.all([readOutline(file), !mustFitAsItIs && canCompress(file)]).then(
            ([outline, shrinks]) => setClip(toClip(outline, shrinks ? 0 : file.size)),
            setFailure
        );
    }, [file, mustFitAsItIs]);

    const cut = () => {
        const controller = new AbortController();
        const onProgress = (progress) => setPercent(Math.round(progress * 100));
        setCutting(controller);
        setFailure(null);
        setPercent(0);
        trimVideo(file, range, { signal: controller.signal, onProgress }).then(
            onTrimmed,
            (error) => {
                setCutting(null);
                setFailure(error);
            }
        );
    };

    const renderBody = () => {
        if (cutting) return <Waiting text={t('attachments.trim.working', { percent })} />;
        if (clip) return <TrimEditor uri={file.uri} clip={clip} range={range} onChange={choose} />;
        return !failure && <Waiting text={t('attachments.preview.preparing')} />;
    };

    const foot = (
        <>
            {failure && <Callout look="error" text={describeFailure(t, failure)} />}
            {clip && (
                <PillButton
                    label={t('attachments.trim.done')}
                    disabled={Boolean(cutting)}
                    onPress={cut}
                />
            )}
        </>
    );
    return (
        <PreviewFrame label={t('attachments.trim.title')} onClose={onClose} foot={foot}>
            {renderBody()}
        </PreviewFrame>
    );
};

export default VideoTrimmer;

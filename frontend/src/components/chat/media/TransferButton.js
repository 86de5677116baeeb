import { View } from 'react-native';

import { styles } from '../../../styles/components/chat/media/MessageMediaStyles';
import GlyphButton from '../../ui/buttons/GlyphButton';

import ProgressRing from './ProgressRing';

/** A GlyphButton, ringed by an upload's or a download's `progress` unless that is null. */
const TransferButton = ({ progress, progressLabel, color, style, ...button }) => (
    <View style={[styles.disc, style]}>
        {progress !== null && (
            <View
                accessible
                role="progressbar"
                aria-label={progressLabel}
                aria-valuemin={0}
                aria-valuemax={100}
                aria-valuenow={Math.round(progress * 100)}
                style={styles.cover}
            >
                <ProgressRing progress={progress} color={color} />
            </View>
        )}
        <GlyphButton size={20} color={color} {...button} />
    </View>
);

export default TransferButton;

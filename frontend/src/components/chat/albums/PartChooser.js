import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { styles } from '../../../styles/components/chat/albums/AlbumStyles';
import Tappable from '../../ui/buttons/Tappable';
import BottomSheet from '../../ui/overlays/BottomSheet';

import { Thumbnail } from './MediaTile';

/** Asks which message of an album an action is for. */
const PartChooser = ({ parts, onChoose, onClose }) => {
    const { t } = useTranslation();
    return (
        <BottomSheet title={t('chat.album.choose')} onClose={onClose}>
            <View style={styles.choices}>
                {parts.map((part, index) => (
                    <Tappable
                        key={part.key}
                        aria-label={t(`chat.album.${part.type}`, {
                            number: index + 1,
                            total: parts.length,
                        })}
                        onPress={() => onChoose(part)}
                        style={styles.choice}
                    >
                        <View style={[styles.tile, styles.square]}>
                            <Thumbnail row={part} />
                        </View>
                    </Tappable>
                ))}
            </View>
        </BottomSheet>
    );
};

export default PartChooser;

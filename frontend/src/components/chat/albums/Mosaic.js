import { View } from 'react-native';

import { useRowTranslation } from '../../../hooks/chat/useRowTranslation';
import { styles, TILE_GAP } from '../../../styles/components/chat/albums/AlbumStyles';
import { layOutMosaic, listNumbered } from '../../../utils/chat/albums';
import SelectionBox from '../selection/SelectionBox';

import MediaTile from './MediaTile';

/** An album's photos and videos, at a size that depends only on their number. */
const Mosaic = ({ parts, width, onOpenActions }) => {
    const { t } = useRowTranslation();
    const sizes = layOutMosaic(parts.length, width, TILE_GAP);
    const numbered = listNumbered(parts);
    return (
        <View role="group" aria-label={t('chat.album.name')} style={[styles.mosaic, { width }]}>
            {parts.map((part, index) => (
                <MediaTile
                    key={part.key}
                    row={part}
                    number={numbered.indexOf(part) + 1}
                    onOpenActions={onOpenActions}
                    style={sizes[index]}
                >
                    <SelectionBox
                        messages={[part]}
                        label={t(`chat.album.${part.type}`, {
                            number: index + 1,
                            total: parts.length,
                        })}
                        isOverPicture
                    />
                </MediaTile>
            ))}
        </View>
    );
};

export default Mosaic;

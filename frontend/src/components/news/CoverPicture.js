import { COVER_SHAPE } from '../../styles/components/news/NewsCardStyles';
import { getCropPosition, getUsualFocus } from '../../utils/media/pictureSizes';
import Picture from '../pictures/Picture';

/** A cover, cropped around an item's `coverFocus`. The other props are Picture's. */
const CoverPicture = ({ media, focus, shape = COVER_SHAPE, ...rest }) => (
    <Picture
        media={media}
        position={getCropPosition(media, focus ?? getUsualFocus(media), shape)}
        {...rest}
    />
);

export default CoverPicture;

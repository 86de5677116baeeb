import { toByteArray } from 'base64-js';
import { useMemo } from 'react';
import { thumbHashToDataURL } from 'thumbhash';

import { getBrowserSurface } from '../../styles/components/pictures/PictureStyles';

// expo-image renders and paints a picture several times as it loads, which a scroll cannot afford.
const PictureSurface = ({ source, thumbhash, fit, position, onLoad, onError }) => {
    const blur = useMemo(
        () => thumbhash && thumbHashToDataURL(toByteArray(thumbhash)),
        [thumbhash]
    );
    const style = getBrowserSurface(fit, position, blur);

    // The blur would show through a picture that is partly clear.
    const uncover = ({ currentTarget }) => {
        currentTarget.style.backgroundImage = 'none';
        onLoad();
    };

    return source ? (
        <img
            key={source.uri}
            alt=""
            src={source.uri}
            onLoad={uncover}
            onError={onError}
            style={style}
        />
    ) : (
        <div style={style} />
    );
};

export default PictureSurface;

import { memo } from 'react';

import {
    BAR,
    browserStyles,
    getBarHeight,
} from '../../../styles/components/chat/media/WaveformBarsStyles';

// A stroke's round ends add its width to its length.
const toStroke = (height, index) => {
    const length = getBarHeight(height) - BAR.width;
    return `M${index} ${(BAR.tallest - length) / 2}v${length}`;
};

// One drawing: a View for each bar would make a voice note the slowest row to scroll to.
const WaveformBars = ({ heights, playedCount = heights.length, color, restColor }) => {
    const strokes = heights.map(toStroke);
    return (
        <svg
            aria-hidden
            viewBox={`0 0 ${Math.max(heights.length - 1, 1)} ${BAR.tallest}`}
            preserveAspectRatio="none"
            style={browserStyles.drawing}
        >
            <path
                d={strokes.slice(0, playedCount).join('')}
                stroke={color}
                style={browserStyles.bars}
            />
            <path
                d={strokes.slice(playedCount).join('')}
                stroke={restColor}
                style={browserStyles.bars}
            />
        </svg>
    );
};

export default memo(WaveformBars);

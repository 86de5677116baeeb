import { fireEvent, screen } from '@testing-library/react-native';
import { fromByteArray } from 'base64-js';
import { useState } from 'react';
import { rgbaToThumbHash } from 'thumbhash';

import PictureViewer from '../../src/components/pictures/PictureViewer';
import { colors } from '../../src/constants/theme';
import { findGround } from '../../src/utils/media/pictureGround';
import { makeMedia } from '../support/exampleNews';
import { showScreen } from '../support/renderScreen';
import { settle } from '../support/steps';

const [A, B, C] = ['a', 'b', 'c'].map((name) => ({ ...makeMedia(name), caption: name }));
const LONG = { ...B, width: 1080, height: 9000 };

/** Opens the second picture, and gives a function that changes the list. */
const open = async (firstPictures) => {
    let setPictures;
    await showScreen(function Viewer() {
        const [pictures, set] = useState(firstPictures);
        setPictures = set;
        return <PictureViewer pictures={pictures} startIndex={1} onClose={() => {}} />;
    });
    return (pictures) => settle(() => setPictures(pictures));
};

test('the viewer stays on its picture as others go or move, and then shows the next', async () => {
    const change = await open([A, B, C]);
    for (const [pictures, caption] of [
        [[C, A, B], 'b'],
        [[B, C], 'b'],
        [[C], 'c'],
    ]) {
        await change(pictures);
        expect(screen.getByText(caption)).toBeOnTheScreen();
    }
});

test('a long picture opens at the width of the screen, and a swipe leaves it', async () => {
    await open([A, LONG, C]);
    const scroller = screen.getByTestId('long-picture');
    fireEvent(scroller, 'layout', { nativeEvent: { layout: { width: 360, height: 640 } } });
    await settle();
    expect(screen.getByLabelText('Picture 2 of 3')).toHaveStyle({ width: 360, height: 3000 });

    const touch = (name, pageX, pageY) =>
        settle(() =>
            fireEvent(scroller, name, {
                nativeEvent: { touches: [{}], changedTouches: [{ pageX, pageY }] },
            })
        );
    await touch('touchStart', 300, 600);
    await touch('touchEnd', 200, 200);
    expect(screen.getByText('b')).toBeOnTheScreen();
    await touch('touchStart', 300, 300);
    await touch('touchEnd', 100, 320);
    expect(screen.getByText('c')).toBeOnTheScreen();
});

test.each([
    ['a black logo', 0, 0, colors.onPrimary],
    ['a white logo', 255, 0, colors.charcoal],
    ['a photo', 0, 255, undefined],
])('the ground behind %s', (_, ink, alphaAround, ground) => {
    const pixels = Array.from({ length: 64 }, (__, at) =>
        at < 16 ? [ink, ink, ink, 255] : [0, 0, 0, alphaAround]
    );
    const placeholder = fromByteArray(rgbaToThumbHash(8, 8, pixels.flat()));
    expect(findGround({ placeholder })).toBe(ground);
});

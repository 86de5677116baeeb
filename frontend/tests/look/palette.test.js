import { colors, PERSON_HUES, plainColors } from '../../src/constants/theme';
import { getPersonHue } from '../../src/utils/personHue';

const toChannels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

/** Layers run from the top down to an opaque one. */
const flatten = ([top, ...beneath]) => {
    const [red, green, blue, opacity = 1] = toChannels(top);
    if (opacity === 1) return [red, green, blue];
    const ground = flatten(beneath);
    return [red, green, blue].map((own, index) => own * opacity + ground[index] * (1 - opacity));
};

// As WCAG 2 defines them.
const getLuminance = (layers) => {
    const [red, green, blue] = flatten(layers).map((value) =>
        value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4
    );
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};
const getContrast = (ink, ground) => {
    const sides = [getLuminance([ink]), getLuminance(ground)].map((each) => each + 0.05);
    return Math.max(...sides) / Math.min(...sides);
};

const PAGES = ['surface', 'background', 'room'];
const TINTS = ['primarySoft', 'warningSoft', 'errorSoft', 'border'];
const BLUES = ['navy', 'header', 'onPrimaryWash navy', 'onPrimaryWash header'];

const TEXT = [
    [
        ['text', 'textMuted', 'textMutedArabic', 'primary', 'link', 'error'],
        [...PAGES, ...TINTS],
    ],
    [PERSON_HUES, PAGES],
    [['onPrimary'], [...BLUES, 'danger', 'charcoal']],
    [['onPrimaryMuted'], [...BLUES, 'charcoal']],
    [['onWarning'], ['warning']],
];
const SHAPES = [
    [['outline', 'secondary'], PAGES],
    [['onPrimaryFaint'], ['navy']],
    [['onPrimary'], ['secondary', 'outline']],
];

describe.each(['light', 'dark'])('the %s theme', (scheme) => {
    const shades = { ...colors, ...plainColors[scheme] };
    const findWeakPairs = (pairings, least) =>
        pairings.flatMap(([inks, grounds]) =>
            inks.flatMap((ink) =>
                grounds
                    .filter((ground) => {
                        const layers = ground.split(' ').map((name) => shades[name]);
                        return getContrast(shades[ink], layers) < least;
                    })
                    .map((ground) => `${ink} on ${ground}`)
            )
        );

    test('has AA contrast for text', () => expect(findWeakPairs(TEXT, 4.5)).toEqual([]));

    test('has AA contrast for outlines, icons and waveforms', () =>
        expect(findWeakPairs(SHAPES, 3)).toEqual([]));
});

test('a person keeps their colour through a change of name, and a forum uses every colour', () => {
    const people = Array.from({ length: 40 }, (_, index) => ({
        id: `7c9e6679-7425-40de-944b-e07fc1f90a${10 + index}`,
        displayName: 'Example member',
    }));
    const hues = people.map(getPersonHue);

    expect(people.map(({ id }) => getPersonHue({ id, displayName: 'عضو' }))).toEqual(hues);
    expect(new Set(hues)).toEqual(new Set(PERSON_HUES));
});

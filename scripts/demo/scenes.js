// Flat illustrations that stand in for the forum's photos.
import sharp from 'sharp';

const SKIES = {
    morning: ['#7DD3FC', '#FEF9C3', '#FDE047'],
    noon: ['#38BDF8', '#E0F2FE', '#FFFBEB'],
    sunset: ['#7C3AED', '#FDBA74', '#FEF08A'],
    night: ['#0F172A', '#4338CA', '#F1F5F9'],
};
const SHIRTS = ['#EF4444', '#F59E0B', '#1E3A8A', '#EC4899', '#0D9488', '#F8FAFC'];
const SKINS = ['#8D5524', '#E0AC69', '#C68642', '#F1C27D'];

const repeat = (count, draw) => Array.from({ length: count }, (_, index) => draw(index)).join('');

// A fixed scatter from 0 to 1, so that the same picture comes out each time.
const scatter = (seed) => Math.abs(Math.sin(seed * 91.7));

const hill = (top, sway, fill) =>
    `<path d="M0 ${top}q400 ${-sway} 800 0t800 0V1200H0z" fill="${fill}"/>`;

const tree = (x, y) => `<rect x="${x - 10}" y="${y - 110}" width="20" height="110" fill="#78350F"/>
    <circle cx="${x}" cy="${y - 150}" r="75" fill="#15803D"/>
    <circle cx="${x - 30}" cy="${y - 170}" r="48" fill="#22C55E"/>`;

const house = (index) => {
    const [x, top] = [index * 205 - 20, 430 + scatter(index + 1) * 170];
    const fill = ['#FDE68A', '#FECACA', '#F5F5F4', '#FDBA74'][index % 4];
    const pane = (at) =>
        `<rect x="${x + 40 + (at % 2) * 75}" y="${top + 45 + (at >> 1) * 105}" width="42" height="64" rx="20" fill="#1D4ED8"/>`;
    return `<rect x="${x}" y="${top}" width="196" height="600" fill="${fill}"/>${repeat(4, pane)}`;
};

const flag = (index) =>
    `<path d="M${index * 100} ${200 + Math.sin((index / 15) * Math.PI) * 120}h84l-42 84z" fill="${SHIRTS[index % 6]}"/>`;

const person = (
    x,
    y,
    seed
) => `<path d="M${x - 16} ${y}v-80m32 0v80" stroke="#1F2937" stroke-width="24" stroke-linecap="round"/>
    <rect x="${x - 40}" y="${y - 190}" width="80" height="125" rx="34" fill="${SHIRTS[seed % 6]}"/>
    <circle cx="${x}" cy="${y - 232}" r="37" fill="#1C1917"/>
    <circle cx="${x}" cy="${y - 222}" r="32" fill="${SKINS[seed % 4]}"/>`;

const PLACES = {
    park: (seed) =>
        hill(640, 200, '#86EFAC') +
        hill(770, -150, '#4ADE80') +
        repeat(5, (index) => tree(140 + index * 330, 830 + scatter(seed + index) * 50)),
    beach: () => hill(600, 0, '#0284C7') + hill(720, 50, '#38BDF8') + hill(830, -70, '#FDE68A'),
    town: () => repeat(8, house) + hill(880, 0, '#D6D3D1') + repeat(16, flag),
};

/** A JPEG of one of PLACES under one of SKIES, written as 'park morning'. */
export const drawScene = (scene, seed) => {
    const [place, time] = scene.split(' ');
    const [top, bottom, sun] = SKIES[time];
    const crowd = repeat(6, (index) =>
        person(
            260 + index * 200 + scatter(seed * 7 + index) * 80,
            980 + (index % 2) * 50,
            seed + index
        )
    );
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200">
        <linearGradient id="sky" x2="0" y2="0.6"><stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/></linearGradient>
        <rect width="1600" height="1200" fill="url(#sky)"/>
        <circle cx="${300 + scatter(seed) * 1000}" cy="360" r="110" fill="${sun}"/>
        ${PLACES[place](seed)}${crowd}</svg>`;
    return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
};

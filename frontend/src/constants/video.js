// About 720p: a minute of it is some 15 MB.
export const VIDEO_EDGE_PX = 1280;
export const POSTER_QUALITY = 0.7;

import { SERVER_URL } from '../serverAddress';

// The media cookie signs the request. A fragment makes an element load again, and caches ignore it.
export const toMediaSource = (url, { attempt }) => ({
    uri: `${SERVER_URL}${url}${attempt ? `#attempt=${attempt}` : ''}`,
});

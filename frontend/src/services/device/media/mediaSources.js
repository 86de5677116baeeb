import { SERVER_URL } from '../serverAddress';

// The cache key leaves the token out, so a cached picture shows without one.
export const toMediaSource = (url, { token }) => ({
    uri: SERVER_URL + url,
    cacheKey: url,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
});

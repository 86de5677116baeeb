// Only the development server serves the app apart from the API.
export const SERVER_URL = __DEV__
    ? `http://${window.location.hostname}:${new URL(process.env.EXPO_PUBLIC_SERVER_URL).port}`
    : window.location.origin;

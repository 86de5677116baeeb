export { shareLink as openShareSheet } from './linkSharing';

// A member's file is only ever downloaded: shown in a tab, it could run as one of the app's pages.
export { saveMedia as openFile, saveText as openText } from '../media/mediaSaving.web';

// The whole page shrinks for the keyboard, and keeps the focused field in view: see useVisibleArea.
export {
    ScrollView as KeyboardScroll,
    View as AboveKeyboard,
    View as KeyboardDock,
} from 'react-native';

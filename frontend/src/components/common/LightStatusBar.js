import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

/** White status icons, while the screen that holds this is in front. */
const LightStatusBar = () => (useIsFocused() ? <StatusBar style="light" /> : null);

export default LightStatusBar;

import { registerRootComponent } from 'expo';

import App from './src/App';
import { startCrashReports } from './src/services/device/crashReports';

startCrashReports();
registerRootComponent(App);

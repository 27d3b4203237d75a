import { registerRootComponent } from 'expo';

import App from './App';
import { startCrashReports } from './device/crashes';

startCrashReports();
registerRootComponent(App);

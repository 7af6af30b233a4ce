import 'expo-router/entry';
// Here, because the system starts the background task without rendering any screen.
import '@/lib/sync/background';
import { startCrashReports } from './lib/crash-reports/reporter';

startCrashReports();

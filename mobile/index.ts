import 'expo-router/entry';
import { startCrashReports } from '@/lib/device/crashReports';
import { noteFailure } from '@/lib/device/failures';
import { scheduleBackgroundSync } from '@/lib/services/backgroundSync';

// Here and not in a screen, since the system may start the app for its background task alone.
startCrashReports(noteFailure);
scheduleBackgroundSync().catch(noteFailure);

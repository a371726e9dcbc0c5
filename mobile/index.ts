import 'expo-router/entry';
import { scheduleBackgroundSync } from '@/lib/services/backgroundSync';

// A phone may forbid background work; the app then syncs whenever it is opened.
void Promise.allSettled([scheduleBackgroundSync()]);

import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { useSession } from '@/stores/session';
import { updateExpiryAlerts } from './alerts/expiry';
import { fetchAndUpdateReminders } from './alerts/reminders';
import { pollInbox } from './push/inbox';
import { restoreSession } from './session/lifecycle';
import { sendNow } from './sync';

const TASK_NAME = 'catch-up';
/** The shortest that either system allows. It decides when the task really runs. */
const INTERVAL_MINUTES = 15;

TaskManager.defineTask(TASK_NAME, async () => {
  await restoreSession();
  const { session } = useSession.getState();
  // Together, since a slow upload may use all the time that the system gives.
  const results = await Promise.allSettled(
    session ? [pollInbox(session), sendNow().then(updateExpiryAlerts).finally(fetchAndUpdateReminders)] : [],
  );
  const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
  return results.every(({ status }) => status === 'fulfilled') ? Success : Failed;
});

// Where background work is turned off, the outbox is sent when the app is next opened.
BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES }).catch(() => undefined);

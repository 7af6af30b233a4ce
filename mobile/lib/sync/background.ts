import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { updateExpiryAlerts } from '@/lib/alerts/expiry';
import { fetchAndUpdateReminders } from '@/lib/alerts/reminders';
import { restoreLogin } from '@/lib/login/lifecycle';
import { pollChats } from '@/lib/push/chats';
import { pollInbox } from '@/lib/push/inbox';
import { sendNow } from '@/lib/sync';
import { useLogin } from '@/stores/login';

const TASK_NAME = 'catch-up';
/** The shortest that either system allows. It decides when the task really runs. */
const INTERVAL_MINUTES = 15;

TaskManager.defineTask(TASK_NAME, async () => {
  await restoreLogin();
  const { login } = useLogin.getState();
  // Together, since a slow upload may use all the time that the system gives.
  const results = await Promise.allSettled(
    login
      ? [
          pollInbox(login),
          pollChats(login),
          sendNow().then(updateExpiryAlerts).finally(fetchAndUpdateReminders),
        ]
      : [],
  );
  const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
  return results.every(({ status }) => status === 'fulfilled') ? Success : Failed;
});

// Where background work is turned off, the outbox is sent when the app is next opened.
BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES }).catch(() => undefined);

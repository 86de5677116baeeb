import NetInfo from '@react-native-community/netinfo';
import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import pLimit from 'p-limit';

const TASK_NAME = 'check-forum';
// The least that Android allows. Both systems take it as a lower bound.
const INTERVAL_MINUTES = 15;

/** Must be called as the bundle loads: the system starts a closed app with no screen. */
export const defineBackgroundTask = (run) =>
    TaskManager.defineTask(TASK_NAME, async () => {
        const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
        try {
            // A suspended iPhone app has heard of no change of network.
            await NetInfo.refresh();
            await run();
            return Success;
        } catch {
            return Failed;
        }
    });

// So that a sign-out's call cannot land after the next sign-in's.
const inOrder = pLimit(1);

export const startBackgroundTask = () =>
    inOrder(() =>
        BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES })
    );

export const stopBackgroundTask = () =>
    inOrder(() => BackgroundTask.unregisterTaskAsync(TASK_NAME));

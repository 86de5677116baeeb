// Stands in for both expo-task-manager and expo-background-task.
const defined = new Map();

/** Each task's options, by its name. The system keeps these while the app is closed. */
export const registered = new Map();

export const BackgroundTaskResult = { Success: 1, Failed: 2 };

export const defineTask = (name, run) => defined.set(name, run);

export const registerTaskAsync = async (name, options) => {
    if (!defined.has(name)) throw new Error(`Task '${name}' is not defined.`);
    registered.set(name, options);
};

export const unregisterTaskAsync = async (name) => registered.delete(name);

/** Runs what is registered, as the system does, and gives the results. */
export const wakeApp = () => Promise.all([...registered.keys()].map((name) => defined.get(name)()));

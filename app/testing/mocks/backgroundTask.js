const defined = new Map();

/** The names of the tasks that the system keeps, as it does across restarts. */
export const registered = new Set();

export const BackgroundTaskResult = { Success: 1, Failed: 2 };
export const defineTask = (name, task) => void defined.set(name, task);

export async function registerTaskAsync(name) {
  if (!defined.has(name)) throw new Error(`Task '${name}' is not defined.`);
  registered.add(name);
}

export const unregisterTaskAsync = jest.fn(async (name) => void registered.delete(name));

/** Resolves to the results of the registered tasks, run as when the system wakes the app. */
export const wake = () => Promise.all([...registered].map((name) => defined.get(name)()));

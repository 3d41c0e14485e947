/** `names` and all that they need, in the order of `steps`. */
export function withNeeds(steps, names) {
  const wanted = new Set(names);
  for (const name of wanted) steps[name].needs?.forEach((need) => wanted.add(need));
  return Object.keys(steps).filter((name) => wanted.has(name));
}

/**
 * Runs each of `names` once what it needs has passed, the first first, and `atOnce` at a time.
 * @param {(name: string) => Promise<boolean>} perform resolves to whether the step passed
 * @returns {Promise<string[]>} those that failed, or could not run for that
 */
export async function runSideBySide(steps, names, atOnce, perform) {
  const waiting = new Set(names);
  const running = new Set();
  const passed = new Set();

  function start(name) {
    waiting.delete(name);
    const task = perform(name).then((hasPassed) => {
      if (hasPassed) passed.add(name);
      running.delete(task);
    });
    running.add(task);
  }

  for (;;) {
    const ready = [...waiting].filter((name) =>
      (steps[name].needs ?? []).every((need) => passed.has(need)),
    );
    ready.slice(0, atOnce - running.size).forEach(start);
    if (running.size === 0) return names.filter((name) => !passed.has(name));
    await Promise.race(running);
  }
}

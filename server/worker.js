import { Worker, isMainThread, parentPort, workerData } from 'node:worker_threads';

/**
 * Calls `task(input, onProgress)`, an export of the module at `moduleUrl`, on a thread of its own,
 * so that requests are not held up. The thread ends with the task and gives its memory back.
 */
export function runInWorker(moduleUrl, task, input, onProgress) {
  return new Promise((resolve, reject) => {
    const job = { moduleUrl: String(moduleUrl), task, input };
    const worker = new Worker(new URL(import.meta.url), {
      workerData: { job },
      // The default lets short-lived rows pile up in tens of megabytes before they are collected.
      resourceLimits: { maxYoungGenerationSizeMb: 8 },
    });
    let outcome;
    worker.on('message', (message) => {
      if ('progress' in message) return onProgress?.(message.progress);
      outcome = message;
      worker.terminate();
    });
    worker.on('error', reject);
    // Only now, so that the next task uses this thread's memory again instead of taking more.
    worker.on('exit', (code) => {
      if (!outcome) reject(new Error(`${task} stopped with exit code ${code}`));
      else if ('failure' in outcome) reject(Object.assign(new Error(), outcome.failure));
      else resolve(outcome.result);
    });
  });
}

async function work({ moduleUrl, task, input }) {
  try {
    const module = await import(moduleUrl);
    const result = await module[task](input, (progress) => parentPort.postMessage({ progress }));
    parentPort.postMessage({ result });
  } catch ({ message, code, file, stack }) {
    // A thrown error loses its code on the way between threads.
    parentPort.postMessage({ failure: { message, code, file, stack } });
  }
}

// Not awaited: the task's module may import this one, and would wait for it for ever.
if (!isMainThread && workerData?.job) work(workerData.job);

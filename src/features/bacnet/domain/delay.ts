/** Resolves after `durationMs`, or as soon as `signal` aborts. */
export function waitFor(durationMs: number, signal?: AbortSignal): Promise<void> {
  return new Promise(resolve => {
    const finish = () => {
      clearTimeout(timer);
      signal?.removeEventListener('abort', finish);
      resolve();
    };
    const timer = setTimeout(finish, durationMs);
    signal?.addEventListener('abort', finish);
    if (signal?.aborted) {
      finish();
    }
  });
}

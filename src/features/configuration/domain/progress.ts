/** Receives a fraction from 0 to 1. Long work awaits it, so that the caller can let the UI render. */
export type ReportProgress = (fraction: number) => Promise<void>;

const BATCH_SIZE = 500;

export const ignoreProgress: ReportProgress = async () => {};

/** Maps the progress of one step onto its share of `stepCount` equal steps. */
export function scaleProgress(
  reportProgress: ReportProgress,
  stepIndex: number,
  stepCount: number,
): ReportProgress {
  return fraction => reportProgress((stepIndex + fraction) / stepCount);
}

export async function forEachWithProgress<Item>(
  items: readonly Item[],
  reportProgress: ReportProgress,
  visitItem: (item: Item, index: number) => void,
): Promise<void> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    await reportProgress(start / items.length);
    items
      .slice(start, start + BATCH_SIZE)
      .forEach((item, offset) => visitItem(item, start + offset));
  }
}

/** Long enough to do useful work between two frames, and short enough that a tap feels immediate. */
const TIME_SLICE_MS = 40;

/** Returns a reporter that calls `onProgress` and yields to the event loop once per time slice. */
export function createYieldingReporter(
  onProgress: (fraction: number) => void = () => {},
): ReportProgress {
  let sliceStartTime = Date.now();
  return async fraction => {
    if (Date.now() - sliceStartTime >= TIME_SLICE_MS) {
      onProgress(fraction);
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      sliceStartTime = Date.now();
    }
  };
}

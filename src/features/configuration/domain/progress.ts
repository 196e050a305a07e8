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

/** Rounds down, so that 100 means finished. Returns null when totalCount is 0. */
export function calculatePercent(completedCount: number, totalCount: number): number | null {
  return totalCount === 0 ? null : Math.floor((completedCount * 100) / totalCount);
}

export function formatPercent(percent: number | null): string {
  return percent === null ? '—' : `${percent}%`;
}

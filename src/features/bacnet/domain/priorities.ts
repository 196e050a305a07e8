/** Sixteen slots, for priorities 1 to 16. Null is a free slot, and NaN holds an unknown datatype. */
export type PriorityArray = readonly (number | null)[];

export const PRIORITY_COUNT = 16;
const DEFAULT_PRIORITY = 8;
/** Priorities 1 to 6 override life-safety logic and minimum on/off timers. */
export const ALLOWED_PRIORITIES = [7, 8, 9, 10, 11, 12, 13, 14, 15, 16];

export function getSlotValue(priorityArray: PriorityArray, priority: number): number | null {
  return priorityArray[priority - 1] ?? null;
}

export function getWinningPriority(priorityArray: PriorityArray): number | null {
  const index = priorityArray.findIndex(value => value !== null);
  return index === -1 ? null : index + 1;
}

export function listFreePriorities(priorityArray: PriorityArray): number[] {
  return ALLOWED_PRIORITIES.filter(priority => getSlotValue(priorityArray, priority) === null);
}

/** Returns 8 if it is free, else the next free lower priority, which leaves an operator in control. */
export function suggestPriority(priorityArray: PriorityArray): number | null {
  const freePriorities = listFreePriorities(priorityArray);
  return freePriorities.find(priority => priority >= DEFAULT_PRIORITY) ?? freePriorities[0] ?? null;
}

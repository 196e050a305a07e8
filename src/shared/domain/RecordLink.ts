/** The record that a notice or queued operation is about. */
export type RecordLink =
  | { type: 'point'; controllerId: string; pointId: string }
  | { type: 'controller'; controllerId: string }
  | { type: 'punchItem'; punchItemId: string };

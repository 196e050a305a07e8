export interface KeepAwake {
  /** While enabled, the screen does not turn itself off. */
  setEnabled(isEnabled: boolean): void;
}

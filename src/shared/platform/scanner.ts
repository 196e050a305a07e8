import type { ComponentType } from 'react';

export type CameraAccess = 'granted' | 'denied' | 'unavailable';

export interface ScannerViewProps {
  isTorchOn: boolean;
  /** Called for every frame that shows a code, so the same code arrives many times. */
  onCode: (code: string) => void;
  onError: (error: Error) => void;
}

export interface Scanner {
  /** Shows the system's prompt at most once in a run. "unavailable" means that there is no rear camera. */
  requestAccess(): Promise<CameraAccess>;
  openSettings(): Promise<void>;
  /** Fills its parent with the camera's picture while mounted. Requires granted access. */
  View: ComponentType<ScannerViewProps>;
}

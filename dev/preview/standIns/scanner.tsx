/**
 * The preview has no camera. To scan, run `dispatchEvent(new CustomEvent('scan', { detail: 'MT-1001' }))` in
 * the console. `localStorage.camera` selects "denied" or "unavailable".
 */
import { useEffect } from 'react';

import type { CameraAccess, Scanner, ScannerViewProps } from '@/shared/platform/scanner';

const ACCESS_KEY = 'camera';

function ScannerView({ onCode }: ScannerViewProps) {
  useEffect(() => {
    const handleScan = (event: Event) => onCode((event as CustomEvent<string>).detail);
    window.addEventListener('scan', handleScan);
    return () => window.removeEventListener('scan', handleScan);
  }, [onCode]);
  return null;
}

export const scanner: Scanner = {
  requestAccess: async () => (localStorage.getItem(ACCESS_KEY) as CameraAccess | null) ?? 'granted',
  openSettings: async () => localStorage.removeItem(ACCESS_KEY),
  View: ScannerView,
};

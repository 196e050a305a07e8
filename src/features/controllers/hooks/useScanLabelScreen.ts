import { useEffect, useRef, useState } from 'react';

import type { Controller } from '@/shared/database/schema/controllers';
import { useProjectNavigation } from '@/shared/navigation/routes';
import type { CameraAccess } from '@/shared/platform/scanner';
import { useServices } from '@/shared/platform/Services';

import { findControllersByCode } from '../domain/controllerCode';
import { useControllerProgress } from './useControllerProgress';

export type ScanLabelModel = ReturnType<typeof useScanLabelScreen>;

export function useScanLabelScreen() {
  const { scanner, appLifecycle, crashReporter } = useServices();
  const navigation = useProjectNavigation();
  const { data: controllers } = useControllerProgress();
  const [access, setAccess] = useState<CameraAccess | null>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [enteredCode, setEnteredCode] = useState('');
  // The last code that named no controller, or several.
  const [unresolvedCode, setUnresolvedCode] = useState<string | null>(null);
  const hasOpened = useRef(false);

  useEffect(() => {
    function requestAccess(): void {
      scanner.requestAccess().then(setAccess, () => setAccess('unavailable'));
    }
    requestAccess();
    // The user may have allowed the camera in the system's settings.
    return appLifecycle.subscribe(state => state === 'foreground' && requestAccess());
  }, [appLifecycle, scanner]);

  function openController({ id }: Controller): void {
    if (!hasOpened.current) {
      hasOpened.current = true;
      navigation.replace('ControllerDetail', { controllerId: id });
    }
  }

  function resolveCode(code: string): void {
    if (!controllers || code.trim() === '') {
      return;
    }
    const [match, ...otherMatches] = findControllersByCode(controllers, code);
    if (match && otherMatches.length === 0) {
      openController(match);
    } else {
      setUnresolvedCode(code.trim());
    }
  }

  return {
    scanner,
    access,
    isTorchOn,
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    handleCameraError: (error: Error) => {
      crashReporter.reportError(error, 'scanner');
      setAccess('unavailable');
    },
    enteredCode,
    setEnteredCode,
    resolveCode,
    unresolvedCode,
    matches: findControllersByCode(controllers ?? [], unresolvedCode ?? ''),
    openController,
  };
}

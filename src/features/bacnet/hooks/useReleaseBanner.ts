import { useEffect, useState } from 'react';

import type { OverwriteNotice } from '../application/CommandStore';
import { useBacnetRuntime, useCommandSnapshot } from './useBacnetRuntime';

/** A release that is confirmed sooner than this shows no banner. */
const SLOW_RELEASE_MS = 1500;

export function useReleaseBanner() {
  const { commands: manager, store, reportError } = useBacnetRuntime();
  const { commands, notices } = useCommandSnapshot();
  const [isReleaseSlow, setIsReleaseSlow] = useState(false);
  const [isRetrying, setIsRetrying] = useState(false);
  const isReleasing = commands.some(({ status }) => status === 'releasing');

  useEffect(() => {
    const timer = isReleasing
      ? setTimeout(() => setIsReleaseSlow(true), SLOW_RELEASE_MS)
      : undefined;
    return () => {
      clearTimeout(timer);
      setIsReleaseSlow(false);
    };
  }, [isReleasing]);

  return {
    overdueCommands: commands.filter(
      ({ status }) => status === 'unreleased' || (status === 'releasing' && isReleaseSlow),
    ),
    notice: notices[0],
    isRetrying,
    retry: () => {
      setIsRetrying(true);
      void manager.resumeReleases().finally(() => setIsRetrying(false));
    },
    removeNotice: (notice: OverwriteNotice) => void store.removeNotice(notice).catch(reportError),
  };
}

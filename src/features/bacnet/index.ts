export { BacnetRuntime } from './application/BacnetRuntime';
export type { DeviceConnection } from './application/connections';
export { describeBacnetError } from './application/describeBacnetError';
export { BacnetProvider } from './components/BacnetProvider';
export { CommandSheet } from './components/CommandSheet';
export { ConfirmCommandSheet } from './components/ConfirmCommandSheet';
export { ControllerNotFound } from './components/ControllerNotFound';
export { describeReadError } from './components/describeReadError';
export { HeldCommandBanner } from './components/HeldCommandBanner';
export { HeldCommandsCard } from './components/HeldCommandsCard';
export { LinkBadge } from './components/LinkBadge';
export { NoMatchingPoints } from './components/NoMatchingPoints';
export { LinkStateMessage } from './components/LinkStateMessage';
export { ReadingFlags } from './components/ReadingFlags';
export type { CommandSlot } from './domain/commands';
export { formatExpectedValue } from './domain/liveRows';
export type { PriorityArray } from './domain/priorities';
export {
  formatReadingAge,
  formatValue,
  isDeviceSilent,
  isReadingStale,
  listStates,
} from './domain/readings';
export type { DeviceObject, Reading } from './domain/readings';
export { useCommandRecordQueue, useOpenProjectTracking } from './hooks/useBacnetRuntime';
export {
  type ControllerLink,
  type LinkStatus,
  useConnectToController,
  useControllerLink,
} from './hooks/useControllerLink';
export { useDeviceObjects } from './hooks/useDeviceObjects';
export { useLiveReadings } from './hooks/useLiveReadings';
export { useNow } from './hooks/useNow';
export { usePointCommands } from './hooks/usePointCommands';
export { listHeldCommands } from './infrastructure/commandRepository';

export { getInstallStatusBadge, INSTALL_STATUS_BADGES } from './components/installStatusBadges';
export { ScanLabelButton } from './components/ScanLabelButton';
export { YourWorkCard } from './components/YourWorkCard';
export { useControllerProgress } from './hooks/useControllerProgress';
export type { ControllerProgress } from './infrastructure/controllerProgressRepository';

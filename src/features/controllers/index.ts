export { getInstallStatusBadge, INSTALL_STATUS_BADGES } from './components/installStatusBadges';
export { useControllerProgress } from './hooks/useControllerProgress';
export type { ControllerProgress } from './infrastructure/controllerProgressRepository';

export { AppearanceSetting } from './application/AppearanceSetting';
export { AppearanceContext } from './hooks/useAppearanceSetting';

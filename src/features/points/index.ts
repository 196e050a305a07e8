export { CheckoutProgress } from './components/CheckoutProgress';
export { ControllerBoundary } from './components/ControllerBoundary';
export { matchesPointSearch } from './domain/pointFilter';
export { toleranceSchema } from './domain/tolerance';
export { useControllerPoints } from './hooks/useControllerPoints';
export { listControllerPoints, type ControllerPoints } from './infrastructure/pointRepository';

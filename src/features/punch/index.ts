export { planPointPunchChanges, type PunchPlan } from './application/planPointPunchChanges';

export { removeOrphanedReports } from './application/reportFiles';

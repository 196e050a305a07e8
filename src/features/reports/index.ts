export { REPORTS_DIRECTORY } from './application/reportFiles';

export { ProjectProvider } from './components/ProjectProvider';
export { ProjectScreen } from './components/ProjectScreen';
export type { ProjectAction } from './domain/permissions';
export { useMembers, useProject } from './hooks/useProject';
export { updateProject } from './application/updateProject';

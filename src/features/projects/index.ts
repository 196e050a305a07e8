export { ProjectProvider } from './components/ProjectProvider';
export { ProjectScreen } from './components/ProjectScreen';
export { useMembers, useProject } from './hooks/useProject';
export { updateProject } from './application/updateProject';

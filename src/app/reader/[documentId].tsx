export { WorkspaceScreen as default } from '../../screens/workspace/WorkspaceScreen';

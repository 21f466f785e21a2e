export { WorkspaceRoute as default } from '../../screens/workspace/WorkspaceRoute';

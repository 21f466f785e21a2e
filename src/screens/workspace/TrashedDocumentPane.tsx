export { TrashedDocumentPane } from '../../features/trash/TrashedDocumentPane';

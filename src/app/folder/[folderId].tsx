export { FolderScreen as default } from '../../features/library/FolderScreen';

export { FolderScreen as default } from '../../screens/library/FolderScreen';

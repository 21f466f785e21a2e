export { TrashScreen as default } from '../screens/library/TrashScreen';

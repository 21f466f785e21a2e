export { ReaderScreen as default } from '../../screens/workspace/ReaderScreen';

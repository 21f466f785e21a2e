export { CloudScreen as default } from '../features/cloud/CloudScreen';

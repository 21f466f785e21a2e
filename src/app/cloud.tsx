export { CloudScreen as default } from '../screens/cloud/CloudScreen';

export { LicencesScreen as default } from '../screens/settings/LicencesScreen';

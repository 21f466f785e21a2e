export { LicencesScreen as default } from '../features/settings/LicencesScreen';

export { OrganiserScreen as default } from '../../features/organiser/OrganiserScreen';

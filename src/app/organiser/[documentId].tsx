export { OrganiserScreen as default } from '../../screens/organiser/OrganiserScreen';

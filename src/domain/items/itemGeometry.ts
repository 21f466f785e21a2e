export { getItemBounds } from './itemOperations';

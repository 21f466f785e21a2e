export { isAnnotation } from '../domain/items/itemOperations';
export * from '../domain/items/markTypes';
export { isIconAnnotation } from '../domain/items/itemOperations';

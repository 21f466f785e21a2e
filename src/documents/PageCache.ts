export { PageCache } from '../domain/PageCache';

export * from './reader/ReaderContext';

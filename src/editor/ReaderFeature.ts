export * from './reader/ReaderFeature';

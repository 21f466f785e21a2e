export * from '../../features/libraryEntries/EntryCover';

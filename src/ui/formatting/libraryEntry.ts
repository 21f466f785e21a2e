export * from '../../domain/library/libraryEntry';
export * from '../../features/libraryEntries/formatEntry';

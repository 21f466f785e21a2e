export * from '../../documents/DocumentModel';

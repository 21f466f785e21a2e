export * from '../../documents/PageContent';

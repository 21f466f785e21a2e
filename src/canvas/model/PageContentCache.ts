export * from '../../documents/PageContentCache';

export * from '../editor/Editor';

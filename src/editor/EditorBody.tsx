export * from './body/EditorBody';

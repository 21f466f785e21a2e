export * from '../editor/body/DocumentCanvas';

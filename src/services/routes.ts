export * from '../features/routing/documentRoutes';
export * from '../screens/library/folderRoutes';

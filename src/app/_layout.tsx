export { RootLayout as default } from '../features/shell/RootLayout';
export { RootErrorScreen as ErrorBoundary } from '../features/shell/errorScreens';

export { RootLayout as default } from '../screens/shell/RootLayout';
export { RootErrorScreen as ErrorBoundary } from '../screens/shell/errorScreens';

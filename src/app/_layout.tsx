export { RootErrorBoundary as ErrorBoundary } from '../screens/root/root-error-boundary';
export { RootLayout as default } from '../screens/root/root-layout';

export const unstable_settings = { anchor: '(tabs)' };

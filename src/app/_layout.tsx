export { ErrorBoundary } from '@/shell/ErrorBoundary';
export { RootLayout as default } from '@/shell/RootLayout';

/** Puts Connections under a screen that an app link opens on a cold start. */
export const unstable_settings = { anchor: 'index' };

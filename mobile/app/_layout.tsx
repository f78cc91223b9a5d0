export { RenderErrorScreen as ErrorBoundary } from '@/screens/shell/recovery-screen';
export { RootLayout as default } from '@/screens/shell/root-layout';

/** A screen opened by a link gets the tabs beneath it. */
export const unstable_settings = { anchor: '(tabs)' };

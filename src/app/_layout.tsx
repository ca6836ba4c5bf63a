export { RootLayout as default } from '@/features/shell/presentation/root-layout';
export { RecoveryScreen as ErrorBoundary } from '@/features/shell/presentation/screens/recovery-screen';

/** Puts the tabs below a screen that a deep link opens. */
export const unstable_settings = { anchor: '(tabs)' };

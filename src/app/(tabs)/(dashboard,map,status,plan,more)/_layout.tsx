export { RecoveryScreen as ErrorBoundary } from '@/core/errors/recovery-screen';
export { AppStack as default } from '@/core/navigation/app-stack';

// Each tab's stack starts on that tab's screen, also under a deep link.
export const unstable_settings = {
  dashboard: { anchor: 'dashboard' },
  map: { anchor: 'map' },
  status: { anchor: 'status' },
  plan: { anchor: 'plan' },
  more: { anchor: 'more' },
};

export { RecoveryScreen as ErrorBoundary } from '@/core/errors/recovery-screen';
export { RootStack as default } from '@/core/navigation/app-stack';

export { StatusScreen as default } from '@/features/line-status/presentation/status-screen';

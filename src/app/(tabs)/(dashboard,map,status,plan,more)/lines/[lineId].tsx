export { LineDetailScreen as default } from '@/features/line-status/presentation/line-detail-screen';

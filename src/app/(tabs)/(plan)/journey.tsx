export { JourneyDetailScreen as default } from '@/features/journeys/presentation/journey-detail-screen';

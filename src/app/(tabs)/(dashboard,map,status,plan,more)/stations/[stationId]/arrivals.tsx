export { ArrivalsScreen as default } from '@/features/arrivals/presentation/arrivals-screen';

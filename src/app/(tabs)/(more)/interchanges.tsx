export { InterchangesScreen as default } from '@/features/interchanges/presentation/interchanges-screen';

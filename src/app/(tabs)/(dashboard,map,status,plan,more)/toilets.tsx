export { ToiletFinderScreen as default } from '@/features/toilets/presentation/toilet-finder-screen';

export { AboutScreen as default } from '@/features/more/presentation/about-screen';

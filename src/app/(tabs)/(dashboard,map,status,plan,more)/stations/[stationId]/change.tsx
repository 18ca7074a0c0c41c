export { LineChangeScreen as default } from '@/features/interchanges/presentation/line-change-screen';

export { LiftGuideScreen as default } from '@/features/step-free/presentation/lift-guide-screen';

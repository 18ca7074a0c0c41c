export { LiftGuidesScreen as default } from '@/features/step-free/presentation/lift-guides-screen';

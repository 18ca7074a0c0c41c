export { LiftOutagesScreen as default } from '@/features/step-free/presentation/lift-outages-screen';

export { PlanScreen as default } from '@/features/journeys/presentation/plan-screen';

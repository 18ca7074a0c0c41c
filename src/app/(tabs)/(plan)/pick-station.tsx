export { StationPickerScreen as default } from '@/features/journeys/presentation/station-picker-screen';

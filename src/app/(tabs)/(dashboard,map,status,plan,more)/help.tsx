export { HelpScreen as default } from '@/features/more/presentation/help-screen';

export { StartTabRedirect as default } from '@/features/settings/presentation/start-tab-redirect';

export { AppTabs as default } from '@/core/navigation/app-tabs';

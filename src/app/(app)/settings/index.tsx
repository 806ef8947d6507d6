export { SettingsScreen as default } from '@/src/lib/features/settings/settings-screen';

export { LicensesScreen as default } from '@/src/lib/features/settings/licenses-screen';

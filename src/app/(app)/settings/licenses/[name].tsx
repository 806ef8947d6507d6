export { LicenseScreen as default } from '@/src/lib/features/settings/license-screen';

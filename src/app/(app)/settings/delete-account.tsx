export { DeleteAccountScreen as default } from '@/src/lib/features/settings/delete-account-screen';

export { StoredDataScreen as default } from '@/src/lib/features/settings/stored-data-screen';

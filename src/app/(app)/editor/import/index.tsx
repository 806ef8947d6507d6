export { ImportScreen as default } from '@/src/lib/features/editor/import/import-screen';

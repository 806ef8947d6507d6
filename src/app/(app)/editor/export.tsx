export { ExportScreen as default } from '@/src/lib/features/editor/import/export-screen';

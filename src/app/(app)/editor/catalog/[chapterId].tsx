export { CatalogChapterScreen as default } from '@/src/lib/features/editor/catalog/catalog-chapter-screen';

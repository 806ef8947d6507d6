export { CatalogScreen as default } from '@/src/lib/features/editor/catalog/catalog-screen';

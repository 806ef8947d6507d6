export { ImportReviewScreen as default } from '@/src/lib/features/editor/import/import-review-screen';

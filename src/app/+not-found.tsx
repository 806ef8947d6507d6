export { NotFoundScreen as default } from '@/src/lib/features/shell/error-screens';

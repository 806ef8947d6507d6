export { MockDetailsScreen as default } from '@/src/lib/features/editor/mocks/mock-details-screen';

export { NewMockScreen as default } from '@/src/lib/features/editor/mocks/new-mock-screen';

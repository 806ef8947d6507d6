export { NewMockScreen as default } from '@/src/lib/features/editor/mocks/mock-form-screens';

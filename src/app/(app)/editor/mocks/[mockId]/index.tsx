export { EditorMockScreen as default } from '@/src/lib/features/editor/mocks/mock-screen';

export { EditorMockListScreen as default } from '@/src/lib/features/editor/mocks/mock-list-screen';

export { EditorHomeScreen as default } from '@/src/lib/features/editor/editor-home-screen';

export { EditorLayout as default } from '@/src/lib/features/editor/editor-layout';

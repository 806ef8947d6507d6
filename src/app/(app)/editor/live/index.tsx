export { EditorLiveListScreen as default } from '@/src/lib/features/editor/live/live-list-screen';

export { PatternListScreen as default } from '@/src/lib/features/editor/patterns/pattern-list-screen';

export { PatternScreen as default } from '@/src/lib/features/editor/patterns/pattern-screen';

export { ChaptersScreen as default } from '@/src/lib/features/practice/chapters-screen';

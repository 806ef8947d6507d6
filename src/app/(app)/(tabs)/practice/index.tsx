export { SubjectsScreen as default } from '@/src/lib/features/practice/subjects-screen';

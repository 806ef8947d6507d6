export { QuestionListScreen as default } from '@/src/lib/features/editor/questions/question-list-screen';

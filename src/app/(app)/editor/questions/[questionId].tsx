export { QuestionScreen as default } from '@/src/lib/features/editor/questions/question-screen';

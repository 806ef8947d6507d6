export { NewQuestionScreen as default } from '@/src/lib/features/editor/questions/new-question-screen';

export { ReplaceQuestionScreen as default } from '@/src/lib/features/editor/mocks/replace-question-screen';

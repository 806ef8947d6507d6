export { FixQuestionScreen as default } from '@/src/lib/features/editor/reports/fix-question-screen';

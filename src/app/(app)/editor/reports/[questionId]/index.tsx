export { ReportedQuestionScreen as default } from '@/src/lib/features/editor/reports/reported-question-screen';

export { ReportQueueScreen as default } from '@/src/lib/features/editor/reports/report-queue-screen';

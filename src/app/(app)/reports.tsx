export { MyReportsScreen as default } from '@/src/lib/features/reports/my-reports-screen';

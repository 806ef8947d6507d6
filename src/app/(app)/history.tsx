export { HistoryScreen as default } from '@/src/lib/features/history/history-screen';

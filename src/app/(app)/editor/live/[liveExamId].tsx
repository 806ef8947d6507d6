export { RescheduleLiveScreen as default } from '@/src/lib/features/editor/live/reschedule-live-screen';

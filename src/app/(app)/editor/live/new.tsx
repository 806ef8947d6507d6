export { ScheduleLiveScreen as default } from '@/src/lib/features/editor/live/schedule-live-screen';

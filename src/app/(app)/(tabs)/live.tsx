export { LiveScreen as default } from '@/src/lib/features/live/live-screen';

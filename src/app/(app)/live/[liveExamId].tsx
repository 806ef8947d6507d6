export { LobbyScreen as default } from '@/src/lib/features/live/lobby-screen';

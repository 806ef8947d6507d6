export { PlayerScreen as default } from '@/src/lib/features/attempt/player/player-screen';

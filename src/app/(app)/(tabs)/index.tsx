export { HomeScreen as default } from '@/src/lib/features/home/home-screen';

export { AboutScreen as default } from '@/src/lib/features/settings/about-screen';

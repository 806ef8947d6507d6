export { WelcomeScreen as default } from '@/src/lib/features/auth/welcome-screen';

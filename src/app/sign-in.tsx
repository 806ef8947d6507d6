export { SignInScreen as default } from '@/src/lib/features/auth/sign-in-screen';

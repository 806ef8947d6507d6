export { TestIntroScreen as default } from '@/src/lib/features/mocks/test-intro-screen';

export { OnboardingScreen as default } from '@/src/lib/features/profile/onboarding-screen';

export { PaywallScreen as default } from '@/src/lib/features/subscription/paywall-screen';

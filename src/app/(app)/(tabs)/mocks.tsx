export { MocksScreen as default } from '@/src/lib/features/mocks/mocks-screen';

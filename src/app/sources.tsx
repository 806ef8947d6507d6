export { OfficialSourcesScreen as default } from '@/src/lib/features/profile/official-sources-screen';

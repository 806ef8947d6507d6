export { SolutionsScreen as default } from '@/src/lib/features/results/solutions-screen';

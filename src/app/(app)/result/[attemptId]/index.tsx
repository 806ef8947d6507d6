export { ResultScreen as default } from '@/src/lib/features/results/result-screen';

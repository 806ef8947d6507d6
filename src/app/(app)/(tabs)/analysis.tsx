export { AnalysisScreen as default } from '@/src/lib/features/analysis/analysis-screen';

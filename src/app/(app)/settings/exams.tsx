export { TargetExamsScreen as default } from '@/src/lib/features/settings/target-exams-screen';

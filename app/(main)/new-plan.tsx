export { NewPlanScreen as default } from '@/components/plans/new-plan-screen';

export { PastPlanScreen as default } from '@/components/plans/past-plan-screen';

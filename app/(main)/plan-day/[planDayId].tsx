export { PlanDayScreen as default } from '@/components/plans/plan-day-screen';

export { PlansScreen as default } from '@/src/components/plans/PlansScreen';

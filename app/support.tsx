export { SupportScreen as default } from '@/src/components/plans/SupportScreen';

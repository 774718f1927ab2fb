export { RecoveredScreen as default } from '@/src/components/sync/RecoveredScreen';

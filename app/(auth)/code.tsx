export { CodeScreen as default } from '@/src/components/auth/CodeScreen';

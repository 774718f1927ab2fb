export { EmailScreen as default } from '@/src/components/auth/EmailScreen';

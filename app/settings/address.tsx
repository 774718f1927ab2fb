export { ChangeEmailScreen as default } from '@/src/components/account/ChangeEmailScreen';

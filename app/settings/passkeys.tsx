export { PasskeysScreen as default } from '@/src/components/account/PasskeysScreen';

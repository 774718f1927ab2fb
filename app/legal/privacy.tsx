export { PrivacyScreen as default } from '@/src/components/legal/LegalScreen';

export { TermsScreen as default } from '@/src/components/legal/LegalScreen';

export { PhoneFeaturesScreen as default } from '@/src/components/account/PhoneFeaturesScreen';

export { PublicMapScreen as default } from '@/src/components/share/PublicMapScreen';

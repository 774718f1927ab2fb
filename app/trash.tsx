export { TrashScreen as default } from '@/src/components/maps/TrashScreen';

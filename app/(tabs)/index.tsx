export { MyMapsScreen as default } from '@/src/components/maps/MyMapsScreen';

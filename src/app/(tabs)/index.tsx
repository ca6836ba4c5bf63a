export { MapScreen as default } from '@/features/map/presentation/screens/map-screen';

export { HomeLocationScreen as default } from '@/features/settings/presentation/screens/home-location-screen';

export { SightingScreen as default } from '@/features/sightings/presentation/screens/sighting-screen';

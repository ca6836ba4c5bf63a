export { SightingWithEditScreen as default } from '@/features/logging/presentation/screens/sighting-with-edit-screen';

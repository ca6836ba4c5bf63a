export { GalleryScreen as default } from '@/features/gallery/presentation/screens/gallery-screen';

export { PhotoViewerScreen as default } from '@/features/sightings/presentation/screens/photo-viewer-screen';

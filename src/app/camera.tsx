export { CameraScreen as default } from '@/features/photos/presentation/screens/camera-screen';

export { RailcamPickerScreen as default } from '@/features/logging/presentation/screens/railcam-picker-screen';

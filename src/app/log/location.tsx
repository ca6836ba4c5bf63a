export { LocationPickerScreen as default } from '@/features/logging/presentation/screens/location-picker-screen';

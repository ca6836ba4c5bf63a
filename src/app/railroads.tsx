export { RailroadPickerScreen as default } from '@/features/railroads/presentation/screens/railroad-picker-screen';

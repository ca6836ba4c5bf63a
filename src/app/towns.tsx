export { TownPickerScreen as default } from '@/features/tracks/presentation/screens/town-picker-screen';

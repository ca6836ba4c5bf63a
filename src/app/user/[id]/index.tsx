export { UserScreen as default } from '@/features/profile/presentation/screens/user-screen';

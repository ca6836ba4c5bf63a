export { BlockedUsersScreen as default } from '@/features/follows/presentation/screens/blocked-users-screen';

export { PeopleScreen as default } from '@/features/profile/presentation/screens/people-screen';

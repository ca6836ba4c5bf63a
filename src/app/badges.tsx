export { BadgesScreen as default } from '@/features/badges/presentation/screens/badges-screen';

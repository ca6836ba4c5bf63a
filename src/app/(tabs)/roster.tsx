export { RosterScreen as default } from '@/features/roster/presentation/screens/roster-screen';

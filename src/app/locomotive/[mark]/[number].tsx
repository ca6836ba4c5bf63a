export { LocomotiveScreen as default } from '@/features/roster/presentation/screens/locomotive-screen';

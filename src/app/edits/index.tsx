export { EditsScreen as default } from '@/features/proposals/presentation/screens/edits-screen';

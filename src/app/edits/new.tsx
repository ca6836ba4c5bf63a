export { SuggestScreen as default } from '@/features/proposals/presentation/screens/suggest-screen';

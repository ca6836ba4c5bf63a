export { NotFoundScreen as default } from '@/features/shell/presentation/screens/not-found-screen';

export { EditQueueScreen as default } from '@/features/proposals/presentation/screens/edit-queue-screen';

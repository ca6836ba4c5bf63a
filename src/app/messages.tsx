export { MessagesScreen as default } from '@/features/messages/presentation/screens/messages-screen';

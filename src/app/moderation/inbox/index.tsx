export { InboxScreen as default } from '@/features/messages/presentation/screens/inbox-screen';

export { InboxThreadScreen as default } from '@/features/messages/presentation/screens/inbox-thread-screen';

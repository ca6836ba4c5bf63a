export { OutboxScreen as default } from '@/features/logging/presentation/screens/outbox-screen';

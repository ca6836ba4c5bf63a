export { MessagePhotoScreen as default } from '@/features/messages/presentation/screens/message-photo-screen';

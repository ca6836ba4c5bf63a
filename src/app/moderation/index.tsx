export { ModerationScreen as default } from '@/features/moderation/presentation/screens/moderation-screen';

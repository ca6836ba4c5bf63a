export { ReportsScreen as default } from '@/features/moderation/presentation/screens/reports-screen';

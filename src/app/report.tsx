export { ReportScreen as default } from '@/features/moderation/presentation/screens/report-screen';

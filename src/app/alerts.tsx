export { AlertsScreen as default } from '@/features/alerts/presentation/screens/alerts-screen';

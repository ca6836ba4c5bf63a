export { LogScreen as default } from '@/features/logging/presentation/screens/log-screen';

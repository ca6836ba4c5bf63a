export { LegalScreen as default } from '@/features/legal/presentation/screens/legal-screen';

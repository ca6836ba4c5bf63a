export { LogbookScreen as default } from '@/features/logbook/presentation/screens/logbook-screen';

export { SymbolScreen as default } from '@/features/roster/presentation/screens/symbol-screen';

export { SignInScreen as default } from '@/features/sign-in/presentation/screens/sign-in-screen';

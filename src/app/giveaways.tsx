export { GiveawaysScreen as default } from '@/features/giveaways/presentation/screens/giveaways-screen';

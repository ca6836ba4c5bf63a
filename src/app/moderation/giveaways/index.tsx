export { GiveawayManagerScreen as default } from '@/features/giveaways/presentation/screens/giveaway-manager-screen';

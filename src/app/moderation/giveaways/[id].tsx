export { EditGiveawayScreen as default } from '@/features/giveaways/presentation/screens/giveaway-form-screen';

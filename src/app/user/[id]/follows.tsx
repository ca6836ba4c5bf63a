export { FollowListScreen as default } from '@/features/follows/presentation/screens/follow-list-screen';

export { WatchlistScreen as default } from '@/features/watchlist/presentation/screens/watchlist-screen';

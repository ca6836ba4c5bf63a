import { defineErrors } from '../../http/errors.ts';

export const watchlistErrors = defineErrors({ watchlist_full: 409 });

import { defineErrors } from '../../http/errors.ts';

export const followErrors = defineErrors({ own_account: 400 });

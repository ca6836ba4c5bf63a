import { defineErrors } from '../../http/errors.ts';

export const messageErrors = defineErrors({ message_id_taken: 409 });

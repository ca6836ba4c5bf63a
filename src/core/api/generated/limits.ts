// Generated from server/openapi.json by `npm run generate:api`.
export const LIMITS = {} as const;

export const MESSAGE_LIMITS = { maxTextLength: 2000 };

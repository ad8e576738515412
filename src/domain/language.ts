export const LANGUAGES = ['en', 'de', 'es', 'fr', 'ru'] as const;

export type Language = (typeof LANGUAGES)[number];

import { languages, type Language } from '@shared/language';
import type { Request } from 'express';

export const requestLanguage = (request: Request) => (request.acceptsLanguages(...languages) || 'en') as Language;

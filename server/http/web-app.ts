import express, { Router } from 'express';

/** Serves the exported browser app under /app. */
export function staticWebApp(directory: string): Router {
  const router = Router();
  const hashedFiles = { immutable: true, maxAge: '1y', fallthrough: false };
  router.get('/', (_request, response) => response.redirect('/app/'));
  for (const folder of ['_expo', 'assets'])
    router.use(`/app/${folder}`, express.static(`${directory}/${folder}`, hashedFiles));
  router.use('/app', express.static(directory));
  router.get('/app/{*screen}', (_request, response) => response.sendFile('index.html', { root: directory }));
  return router;
}

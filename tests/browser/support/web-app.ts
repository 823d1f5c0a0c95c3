import { metroProxy } from '@/dev/metro-proxy';
import { staticWebApp } from '@/server/http/web-app';
import { resolve } from 'node:path';

/** Set METRO_URL to a running Metro to skip the export while working on a screen. */
export const metroUrl = process.env.METRO_URL;

/** Set WEB_EXPORT_DIR to test an export that is already made, such as dist/web. */
export const exportDirectory = process.env.WEB_EXPORT_DIR ?? '.data/test-web';
export const scriptsDirectory = `${exportDirectory}/_expo/static/js/web`;

export const serveWebApp = () => (metroUrl ? metroProxy(metroUrl) : staticWebApp(resolve(exportDirectory)));

/** Runs in the page. */
export function storeSignInOnce(signIn) {
  if (location.protocol !== 'http:' || sessionStorage.getItem('test.signed-in')) return;
  sessionStorage.setItem('test.signed-in', 'yes');
  sessionStorage.setItem('luuri.sign-in', JSON.stringify(signIn));
}

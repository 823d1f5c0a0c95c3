import { exportApp } from '@/scripts/export-app';
import { exportDirectory, metroUrl } from './web-app';

export default function globalSetup() {
  if (!metroUrl && !process.env.WEB_EXPORT_DIR) exportApp(['web'], exportDirectory, ['--source-maps']);
}

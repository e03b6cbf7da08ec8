import { servePreview } from '@/test/support/preview-server';

export default async function globalSetup() {
  const { url, close } = await servePreview();
  process.env.PREVIEW_URL = url;
  return close;
}

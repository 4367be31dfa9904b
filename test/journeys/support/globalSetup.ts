import { prepareWebExport } from './webExport';

/** Exports the app once. The workers inherit WEB_EXPORT_DIRECTORY and reuse it. */
export default async function setUpWebExport() {
  const webExport = await prepareWebExport();
  process.env.WEB_EXPORT_DIRECTORY = webExport.directory;
  return webExport.dispose;
}

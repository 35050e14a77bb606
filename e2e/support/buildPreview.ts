import { buildPortal } from '@fobless/dev/src/portalBuild';
import { createPreviewConfig } from '@fobless/dev/src/previewConfig';
import { build } from 'vite';

export default async function buildPreview() {
  await Promise.all([build(createPreviewConfig()), buildPortal()]);
}

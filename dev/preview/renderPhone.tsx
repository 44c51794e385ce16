import './phone.css';

import type { Root } from 'react-dom/client';

import { App } from '../../src/App';
import { loadFonts } from './fonts';
import { createPreviewServices } from './services';
import { simulateFontScale } from './simulateFontScale';

export async function renderPhone(root: Root): Promise<void> {
  const [services] = await Promise.all([createPreviewServices(PREVIEW_API_URL), loadFonts()]);
  simulateFontScale(services.device.settings.getState().fontScale);
  window.fakeServices = services;
  window.parent.dispatchEvent(new Event('previewready'));
  root.render(
    <>
      <App services={services} />
      <div className="system-bar clock" />
      <div className="system-bar status-icons" />
      <div className="system-bar home-indicator" />
    </>,
  );
}

import './phone.css';

import type { Root } from 'react-dom/client';
import { AccessibilityInfo } from 'react-native';

import { App } from '../../src/App';
import { loadFonts } from './fonts';
import { createPreviewServices } from './services';
import { simulateFontScale } from './simulateFontScale';

// react-native-web lacks this method, and announces nothing with the plain one.
AccessibilityInfo.announceForAccessibilityWithOptions = AccessibilityInfo.announceForAccessibility;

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

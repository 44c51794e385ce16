import './panel.css';

import { useEffect, useRef, useState } from 'react';
import type { Root } from 'react-dom/client';

import type { FakeDevice } from '../../fakes/FakeDevice';
import { ActivitySections } from './ActivitySections';
import { ServerSections } from './ServerSections';
import { SettingsSections } from './SettingsSections';

function Desktop() {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const [device, setDevice] = useState<FakeDevice>();

  useEffect(() => {
    const readDevice = () => setDevice(iframeRef.current?.contentWindow?.fakeServices?.device);
    window.addEventListener('previewready', readDevice);
    return () => window.removeEventListener('previewready', readDevice);
  }, []);

  return (
    <main>
      <iframe ref={iframeRef} title="Framewalk" src={`/${location.search}`} />
      {device && (
        <aside>
          <SettingsSections device={device} />
          <ServerSections device={device} />
          <ActivitySections device={device} />
        </aside>
      )}
    </main>
  );
}

export function renderDesktop(root: Root): void {
  root.render(<Desktop />);
}

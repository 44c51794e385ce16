import { useState } from 'react';

import { type FramieSummary, listFramies } from '../../../src/api/generated';
import { computeDistanceM } from '../../../src/lib/geo';
import type { FakeDevice } from '../../fakes/FakeDevice';
import { SESSION_KEY } from '../storageKeys';

async function fetchFramies(): Promise<FramieSummary[]> {
  const { data } = await listFramies({
    baseURL: PREVIEW_API_URL,
    auth: JSON.parse(localStorage.getItem(SESSION_KEY) ?? '{}').token,
    query: { bbox: '-180,-90,180,90' },
    throwOnError: false,
  });
  return data?.items ?? [];
}

/** Moves the device to a framie. Lists the framies that the signed-in user sees, nearest first. */
export function FramieField({ device }: { device: FakeDevice }) {
  const [framies, setFramies] = useState<FramieSummary[]>([]);

  async function loadFramies(): Promise<void> {
    const { position } = device.settings.getState();
    const items = await fetchFramies();
    setFramies(items.sort((a, b) => computeDistanceM(position, a) - computeDistanceM(position, b)));
  }

  function moveToFramie(framieId: string): void {
    const { lat, lng } = framies.find(({ id }) => id === framieId)!;
    device.configure({ position: { lat, lng } });
  }

  return (
    <label onPointerEnter={loadFramies} onFocus={loadFramies}>
      Go to a framie
      <select value="" onChange={(event) => moveToFramie(event.target.value)}>
        <option value="">{framies.length > 0 ? 'Choose…' : 'Sign in, then choose…'}</option>
        {framies.map(({ id, title }) => (
          <option key={id} value={id}>
            {title}
          </option>
        ))}
      </select>
    </label>
  );
}

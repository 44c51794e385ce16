import { screen } from '@testing-library/react-native';

import {
  createAdventureListStub,
  createAdventureSummary,
  createOwnAdventure,
} from '../../../dev/testing/adventureFactories';
import { type ApiStubs, createErrorResponse } from '../../../dev/testing/FakeApi';
import { pressButton } from '../../../dev/testing/interactions';
import { renderWithProviders } from '../../../dev/testing/render';
import type { OwnAdventureSummary } from '../../api/generated';
import { AdventurePickerSheet } from './AdventurePickerSheet';

function renderPicker(overrides: Partial<OwnAdventureSummary>, api?: ApiStubs) {
  return renderWithProviders(
    <AdventurePickerSheet framieId="framie-1" isOpen onClose={() => {}} />,
    {
      api: {
        'GET /adventures': createAdventureListStub([createAdventureSummary(overrides)]),
        ...api,
      },
    },
  );
}

test('adds the framie to the chosen draft', async () => {
  const { api } = await renderPicker({}, { 'POST /adventures/*/stops': createOwnAdventure() });

  await pressButton(/Harbour morning/);

  await screen.findByText('Added to Harbour morning');
  expect(api.getRequests('POST /adventures/*/stops')[0]?.body).toEqual({ framieId: 'framie-1' });
});

test.each([
  { overrides: { status: 'active' as const }, reason: /Already started/ },
  { overrides: { containsFramie: true }, reason: /Already in this adventure/ },
  { overrides: { stopCount: 30 }, reason: /Full/ },
])('disables an adventure with the reason $reason', async ({ overrides, reason }) => {
  await renderPicker(overrides);

  expect(await screen.findByRole('button', { name: reason })).toBeDisabled();
});

test('shows why the server refused the stop', async () => {
  await renderPicker(
    {},
    { 'POST /adventures/*/stops': createErrorResponse(409, 'too_many_stops') },
  );

  await pressButton(/Harbour morning/);

  expect(await screen.findByText('An adventure holds up to 30 stops.')).toBeOnTheScreen();
});

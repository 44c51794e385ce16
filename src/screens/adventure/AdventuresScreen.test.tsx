import { fireEvent, screen } from '@testing-library/react-native';

import {
  createAdventureListStub,
  createAdventureSummary,
} from '../../../dev/testing/adventureFactories';
import { type ApiStubs, createErrorResponse } from '../../../dev/testing/FakeApi';
import { pressButton } from '../../../dev/testing/interactions';
import { getCurrentRoute, renderScreen } from '../../../dev/testing/render';

function renderList(stub: ApiStubs[string]) {
  return renderScreen('Tabs', { screen: 'Adventures' }, { api: { 'GET /adventures': stub } });
}

test('groups adventures as active, draft and completed', async () => {
  await renderList(
    createAdventureListStub([
      createAdventureSummary({ title: 'Berlin', status: 'completed' }),
      createAdventureSummary({ title: 'Lisbon', status: 'draft' }),
      createAdventureSummary({ title: 'Monaco', status: 'active' }),
    ]),
  );

  const texts = await screen.findAllByText(/^(Active|Draft|Completed|Berlin|Lisbon|Monaco)$/);

  expect(texts.map((text) => text.props.children)).toEqual([
    'Active',
    'Monaco',
    'Draft',
    'Lisbon',
    'Completed',
    'Berlin',
  ]);
});

test('shows the distance to an active adventure’s next stop', async () => {
  await renderList(createAdventureListStub([createAdventureSummary({ status: 'active' })]));

  expect(await screen.findByText('next: Pier · 100 m')).toBeOnTheScreen();
});

test('loads every page of a group as the list reaches its end', async () => {
  const drafts = ['One', 'Two', 'Three'].map((title) => createAdventureSummary({ title }));

  await renderList(createAdventureListStub(drafts, 2));

  expect(await screen.findByText('Three')).toBeOnTheScreen();
});

test('the empty state opens the editor', async () => {
  await renderList(createAdventureListStub([]));

  await pressButton('Create an adventure');

  expect(getCurrentRoute().name).toBe('AdventureEditor');
});

test('Retry loads the list after a failure', async () => {
  const { api } = await renderList(createErrorResponse(500, 'internal_error'));
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  api.stub({ 'GET /adventures': createAdventureListStub([createAdventureSummary()]) });

  fireEvent.press(retryButton);

  expect(await screen.findByText('Harbour morning')).toBeOnTheScreen();
});

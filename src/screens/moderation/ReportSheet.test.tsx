import { screen, userEvent } from '@testing-library/react-native';

import { type ApiStubs, createNetworkFailure } from '../../../dev/testing/FakeApi';
import { renderWithProviders } from '../../../dev/testing/render';
import { ReportSheet } from './ReportSheet';

const acceptingApi = { 'POST /reports': ({ body }) => body } satisfies ApiStubs;

function renderSheet(api: ApiStubs = acceptingApi) {
  const sheet = <ReportSheet isOpen onClose={jest.fn()} targetType="framie" targetId="framie-1" />;
  return renderWithProviders(sheet, { api });
}

function chooseReason(name: string) {
  return userEvent.press(screen.getByRole('radio', { name }));
}

async function typeReason(text: string) {
  await chooseReason('Something else');
  await userEvent.paste(screen.getByLabelText('What’s wrong?'), text);
}

function sendReport() {
  return userEvent.press(screen.getByRole('button', { name: 'Send report' }));
}

test('disables sending until a reason is chosen', async () => {
  await renderSheet();

  expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
});

test('sends a listed reason as its code', async () => {
  const { api } = await renderSheet();
  await chooseReason('Spam or advertising');

  await sendReport();

  await screen.findByText('Thanks. A moderator will take a look.');
  expect(api.getRequests('POST /reports')).toMatchObject([
    { body: { targetType: 'framie', targetId: 'framie-1', reason: 'spam' } },
  ]);
});

test('sends typed text without its outer spaces', async () => {
  const { api } = await renderSheet();
  await typeReason('  Painted over ');

  await sendReport();

  expect(api.getRequests('POST /reports')).toMatchObject([{ body: { reason: 'Painted over' } }]);
});

test.each([
  ['blank', '   '],
  ['overlong', 'a'.repeat(501)],
])('refuses %s text', async (_description, text) => {
  await renderSheet();
  await typeReason(text);

  await sendReport();

  expect(await screen.findByRole('alert')).toHaveTextContent(/up to 500 characters/);
});

test('says so when the server returns an earlier report', async () => {
  await renderSheet({ 'POST /reports': { id: 'earlier-report' } });
  await chooseReason('Spam or advertising');

  await sendReport();

  expect(await screen.findByText(/already reported this/)).toBeOnTheScreen();
});

test('keeps typed text after a failure', async () => {
  await renderSheet({ 'POST /reports': createNetworkFailure() });
  await typeReason('Painted over');

  await sendReport();

  await screen.findByText(/Can’t reach Framewalk/);
  expect(screen.getByLabelText('What’s wrong?')).toHaveDisplayValue('Painted over');
});

test('retries with the same id', async () => {
  const { api } = await renderSheet({ 'POST /reports': createNetworkFailure() });
  await chooseReason('Spam or advertising');
  await sendReport();
  await screen.findByRole('alert');

  await sendReport();

  const [firstRequest, secondRequest] = api.getRequests('POST /reports');
  expect(secondRequest).toEqual(firstRequest);
});

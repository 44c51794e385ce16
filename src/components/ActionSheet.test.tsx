import { screen, userEvent, waitFor } from '@testing-library/react-native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';

import { renderWithProviders } from '../../dev/testing/render';
import { ActionSheet } from './ActionSheet';

function Menu({ onEdit }: { onEdit(): void }) {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <ActionSheet
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
      actions={[{ label: 'Edit', icon: Pencil, onPress: onEdit }]}
    />
  );
}

test('runs the pressed action', async () => {
  const onEdit = jest.fn();
  await renderWithProviders(<Menu onEdit={onEdit} />);

  await userEvent.press(screen.getByRole('button', { name: 'Edit' }));

  expect(onEdit).toHaveBeenCalledTimes(1);
});

test('closes when the backdrop is pressed', async () => {
  await renderWithProviders(<Menu onEdit={jest.fn()} />);

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  await waitFor(() => expect(screen.queryByText('Edit')).toBeNull());
});

import { render, screen } from '@testing-library/react-native';

import { Headline } from './Headline';

test.each([
  ['Pont du Gard', 'Pont du Gard.'],
  ['Delete this framie?', 'Delete this framie?'],
])('renders %j as %j', (title, expected) => {
  render(<Headline>{title}</Headline>);

  expect(screen.getByRole('heading')).toHaveTextContent(expected);
});

import { toneColors } from '../components/tones';
import { avatarColors, type ColorName } from './colors';
import { themes } from './theme';

/** WCAG 2 relative luminance of a #rrggbb colour. */
function computeLuminance(color: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);
}

function computeContrast(first: string, second: string) {
  const ratio = (computeLuminance(first) + 0.05) / (computeLuminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

const TEXT_COLORS = ['text', 'textSecondary', 'primaryText', 'rewardText', 'danger'] as const;
const { neutral, primary, reward, danger, inverse } = toneColors;

const COLOR_PAIRS: { content: ColorName; background: ColorName }[] = [
  ...TEXT_COLORS.flatMap((content) => [
    { content, background: 'background' as const },
    { content, background: 'surface' as const },
  ]),
  { content: 'onPrimary', background: 'primary' },
  { content: 'onDanger', background: 'danger' },
  neutral,
  primary,
  reward,
  danger,
  inverse,
];

describe.each(Object.values(themes))('$scheme theme', ({ colors }) => {
  test.each(COLOR_PAIRS)('$content on $background has AA contrast', ({ content, background }) => {
    expect(computeContrast(colors[content], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test('the outline of a text field has AA contrast', () => {
    expect(computeContrast(colors.borderStrong, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});

test.each(avatarColors)(
  'avatar initials on $background have AA contrast',
  ({ text, background }) => {
    expect(computeContrast(text, background)).toBeGreaterThanOrEqual(4.5);
  },
);

import type { ColorName } from '../theme';

/** Background and content colours that reach a contrast of 4.5 together in both themes. */
export const toneColors = {
  neutral: { background: 'surfaceMuted', content: 'textSecondary' },
  primary: { background: 'primarySoft', content: 'primaryText' },
  reward: { background: 'rewardSoft', content: 'rewardText' },
  danger: { background: 'dangerSoft', content: 'danger' },
  inverse: { background: 'inverse', content: 'onInverse' },
  onPhoto: { background: 'photoScrim', content: 'onPhoto' },
} satisfies Record<string, { background: ColorName; content: ColorName }>;

export type Tone = keyof typeof toneColors;

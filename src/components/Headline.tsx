import { Text, type TextProps } from './Text';

const FINAL_PUNCTUATION_PATTERN = /[.!?…:;,。！？]$/;

interface HeadlineProps extends Omit<TextProps, 'children'> {
  children: string;
}

/** A heading that ends in the brand's emerald full stop. */
export function Headline({ children, variant = 'headline', ...props }: HeadlineProps) {
  return (
    <Text role="heading" aria-label={children} variant={variant} {...props}>
      {children}
      {!FINAL_PUNCTUATION_PATTERN.test(children) && (
        <Text variant={variant} color="primary">
          .
        </Text>
      )}
    </Text>
  );
}

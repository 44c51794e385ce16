import { Text } from '../../../components/Text';

export function Footnote({ children }: { children: string }) {
  return (
    <Text variant="small" color="textSecondary" align="center">
      {children}
    </Text>
  );
}

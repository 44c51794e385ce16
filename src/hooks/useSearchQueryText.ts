import { useDebounce } from 'use-debounce';

const DEBOUNCE_DELAY_MS = 250;

/** The trimmed text to search for. It follows typing after a pause, and empties at once. */
export function useSearchQueryText(typedText: string): string {
  const text = typedText.trim();
  const [debouncedText] = useDebounce(text, DEBOUNCE_DELAY_MS);
  return text === '' ? '' : debouncedText;
}

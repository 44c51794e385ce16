import type { LogbookSummary } from '../../api/generated';
import { i18n } from '../../i18n';
import { joinCaption } from '../../lib/format';

/** "23 places · 4 countries". */
export function formatLogbookSummary({ matchCount, countries }: LogbookSummary): string {
  if (matchCount === 0) {
    return i18n.t('logbook:noPlaces');
  }
  return joinCaption(
    i18n.t('logbook:placeCount', { count: matchCount }),
    countries.length > 0 && i18n.t('logbook:countryCount', { count: countries.length }),
  );
}

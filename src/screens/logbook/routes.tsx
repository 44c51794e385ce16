import { edgeSwipeOptions, Stack } from '../../navigation/Stack';
import { LogbookScreen } from './LogbookScreen';
import { MatchDetailScreen } from './MatchDetailScreen';

export const logbookRoutes = (
  <>
    <Stack.Screen name="Logbook" component={LogbookScreen} options={edgeSwipeOptions} />
    <Stack.Screen name="MatchDetail" component={MatchDetailScreen} />
  </>
);

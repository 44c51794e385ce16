import { edgeSwipeOptions, slideUpOptions, Stack } from '../../navigation/Stack';
import { CompletionScreen } from './completion/CompletionScreen';
import { AdventureDetailScreen } from './detail/AdventureDetailScreen';
import { AdventureMapScreen } from './detail/AdventureMapScreen';
import { AddStopsScreen } from './editor/AddStopsScreen';
import { AdventureEditorScreen } from './editor/AdventureEditorScreen';
import { PlanWalkScreen } from './plan/PlanWalkScreen';

export const adventureRoutes = (
  <Stack.Group>
    <Stack.Screen name="AdventureDetail" component={AdventureDetailScreen} />
    <Stack.Screen name="AdventureMap" component={AdventureMapScreen} options={edgeSwipeOptions} />
    <Stack.Group screenOptions={slideUpOptions}>
      <Stack.Screen name="AdventureEditor" component={AdventureEditorScreen} />
      <Stack.Screen name="AddStops" component={AddStopsScreen} />
      <Stack.Screen name="PlanWalk" component={PlanWalkScreen} />
      <Stack.Screen name="Completion" component={CompletionScreen} />
    </Stack.Group>
  </Stack.Group>
);

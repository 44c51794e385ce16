import { slideUpOptions, Stack } from '../../navigation/Stack';
import { FramieDetailScreen } from './detail/FramieDetailScreen';
import { FramieEditorScreen } from './editor/FramieEditorScreen';
import { MyFramiesScreen } from './MyFramiesScreen';

export const framieRoutes = (
  <Stack.Group>
    <Stack.Screen name="FramieDetail" component={FramieDetailScreen} />
    <Stack.Screen name="FramieEditor" component={FramieEditorScreen} options={slideUpOptions} />
    <Stack.Screen name="MyFramies" component={MyFramiesScreen} />
  </Stack.Group>
);

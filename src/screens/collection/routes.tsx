import { slideUpOptions, Stack } from '../../navigation/Stack';
import { CollectionDetailScreen } from './CollectionDetailScreen';
import { CollectionEditorScreen } from './CollectionEditorScreen';
import { PhotoViewerScreen } from './PhotoViewerScreen';

export const collectionRoutes = (
  <>
    <Stack.Screen name="CollectionDetail" component={CollectionDetailScreen} />
    <Stack.Screen
      name="CollectionEditor"
      component={CollectionEditorScreen}
      options={slideUpOptions}
    />
    <Stack.Screen
      name="PhotoViewer"
      component={PhotoViewerScreen}
      options={{ animation: 'fade', gestureEnabled: false }}
    />
  </>
);

import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mountain from 'lucide-react-native/icons/mountain';
import Palette from 'lucide-react-native/icons/palette';
import Trees from 'lucide-react-native/icons/trees';
import Utensils from 'lucide-react-native/icons/utensils';

import type { Category } from '../lib/categories';
import type { IconComponent } from './Icon';

export const categoryIcons: Record<Category, IconComponent> = {
  landmark: Landmark,
  nature: Trees,
  art: Palette,
  food: Utensils,
  viewpoint: Mountain,
  other: MapPin,
};

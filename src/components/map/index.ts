export { BaseMap, type BaseMapHandle, type BaseMapProps } from './BaseMap';
export { ClusteredPhotoMap, type PhotoMapItem } from './ClusteredPhotoMap';
export { PHOTO_PIN_PADDING, PhotoPin } from './PhotoPin';
export { PinMap } from './PinMap';
export { RouteMap, type RouteStop } from './RouteMap';

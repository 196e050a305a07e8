export { attachDraftPhotos, discardDraftPhotos } from './application/editPhotos';
export { readPhotoBytes } from './application/loadPhoto';
export { PhotoUploader } from './application/PhotoUploader';
export { PhotoStrip } from './components/PhotoStrip';
export { PhotoUploadsCard } from './components/PhotoUploadsCard';
export { getMarkPolyline, getStrokeWidth } from './domain/marks';

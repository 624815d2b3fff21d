export { ComposerPhoto } from './ComposerPhoto';
export { MessagePhoto, PendingPhoto } from './MessagePhoto';
export { PhotoSheets } from './PhotoSheets';
export { PhotoTranscriptionCard } from './PhotoTranscriptionCard';
export { usePhotoUploads } from './photoUploads';
export { usePhotoInput, type PhotoInput } from './usePhotoInput';

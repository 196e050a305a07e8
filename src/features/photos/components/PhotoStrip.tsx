import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Images from 'lucide-react-native/icons/images';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { Banner, Button, ErrorBanner, Icon, Text, useColors } from '@/shared/ui';

import type { OwnerPhoto } from '../domain/photos';
import { usePhotoStrip, type PhotoStripOptions } from '../hooks/usePhotoStrip';
import { PhotoThumbnail } from './PhotoThumbnail';
import { PhotoViewer } from './PhotoViewer';

// Four tiles fit a row of a card on a 390 dp phone.
const TILE_SIZE = 72;

const UPLOAD_INDICATORS = {
  pending: { icon: CloudUpload, label: 'waiting to upload', className: 'bg-overlay/70' },
  failed: { icon: CircleAlert, label: 'upload failed', className: 'bg-destructive-solid' },
};

/** An owner's photos, with buttons to add more. Each opens in the viewer. */
export function PhotoStrip({
  isReadOnly = false,
  ...options
}: PhotoStripOptions & { isReadOnly?: boolean }) {
  const { photos, addAction, pickStatus, openSettings, openPhoto, showPhoto } =
    usePhotoStrip(options);
  const colors = useColors();
  if (isReadOnly && photos.length === 0) {
    return null;
  }
  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-center gap-2">
        {photos.map((photo, index) => (
          <PhotoTile
            key={photo.id}
            photo={photo}
            index={index}
            onPress={() => showPhoto(photo.id)}
          />
        ))}
        {!isReadOnly && (
          <>
            <AddTile icon={Camera} label="Take photo" onPress={() => addAction.run('camera')} />
            <AddTile icon={Images} label="Choose photos" onPress={() => addAction.run('library')} />
          </>
        )}
        {addAction.isPending && (
          <ActivityIndicator aria-label="Adding photo" color={colors.primary} />
        )}
      </View>
      {pickStatus === 'cameraDenied' && (
        <Banner
          tone="warning"
          icon={CameraOff}
          title="Camera access is off"
          message="Choose a photo from your library, or allow the camera in Settings."
        >
          <Button label="Settings" variant="secondary" onPress={openSettings} />
          <Button label="Open library" onPress={() => addAction.run('library')} />
        </Banner>
      )}
      {pickStatus === 'cameraUnavailable' && (
        <Banner tone="warning" icon={CameraOff} message="This device has no camera available.">
          <Button label="Open library" onPress={() => addAction.run('library')} />
        </Banner>
      )}
      <ErrorBanner message={addAction.errorMessage} />
      {openPhoto && (
        <PhotoViewer
          photos={photos}
          photo={openPhoto}
          ownerName={options.owner.name}
          isReadOnly={isReadOnly}
          onShowPhoto={showPhoto}
        />
      )}
    </View>
  );
}

function PhotoTile({
  photo,
  index,
  onPress,
}: {
  photo: OwnerPhoto;
  index: number;
  onPress: () => void;
}) {
  const { uploadState } = photo;
  const indicator =
    uploadState === 'pending' || uploadState === 'failed' ? UPLOAD_INDICATORS[uploadState] : null;
  return (
    <Pressable
      role="button"
      aria-label={`Photo ${index + 1}${indicator ? `, ${indicator.label}` : ''}`}
      onPress={onPress}
      className="active:opacity-70"
    >
      <PhotoThumbnail photo={photo} size={TILE_SIZE} />
      {indicator && (
        <View className={`absolute bottom-1.5 right-1.5 rounded-full p-1.5 ${indicator.className}`}>
          <Icon icon={indicator.icon} color="solid-foreground" size={14} />
        </View>
      )}
    </Pressable>
  );
}

function AddTile({
  icon,
  label,
  onPress,
}: {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={{ width: TILE_SIZE, minHeight: TILE_SIZE }}
      className="items-center justify-center gap-1 rounded-xl border border-dashed border-input bg-card py-1 active:opacity-70"
    >
      <Icon icon={icon} color="primary" size={24} />
      <Text
        tone="primary"
        maxFontSizeMultiplier={1.4}
        className="text-center font-semibold text-xs"
      >
        {label.replace(' ', '\n')}
      </Text>
    </Pressable>
  );
}

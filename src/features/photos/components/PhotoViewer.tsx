import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ImageOff from 'lucide-react-native/icons/image-off';
import PenLine from 'lucide-react-native/icons/pen-line';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { StatusBar, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { formatDateTime } from '@/shared/domain/dates';
import { joinDetails } from '@/shared/domain/text';
import {
  Banner,
  Button,
  ColorSchemeContext,
  ConfirmSheet,
  IconButton,
  LoadingState,
  ModalFrame,
  StateMessage,
  Text,
} from '@/shared/ui';

import type { OwnerPhoto } from '../domain/photos';
import { usePhotoViewer, type PhotoViewerOptions } from '../hooks/usePhotoViewer';
import { ImageViewport } from './ImageViewport';
import { MarkedImage } from './MarkedImage';
import { MarkEditor } from './MarkEditor';
import { ZoomView } from './ZoomView';

type PhotoViewerProps = PhotoViewerOptions & { isReadOnly: boolean };
type ViewerModel = ReturnType<typeof usePhotoViewer>;

/** Full screen, and dark in both themes. It is open while it is mounted. */
export function PhotoViewer(props: PhotoViewerProps) {
  const viewer = usePhotoViewer(props);
  const { image, editedMarks, confirmation, removeAction } = viewer;
  return (
    <ColorSchemeContext value="dark">
      <ModalFrame label="Photo viewer" onRequestClose={viewer.goBack}>
        <StatusBar barStyle="light-content" />
        <View className="flex-1 bg-overlay">
          <SafeAreaView style={StyleSheet.absoluteFill}>
            {image && editedMarks ? (
              <MarkEditor
                image={image}
                marks={editedMarks}
                onChange={viewer.setEditedMarks}
                saveAction={viewer.saveMarksAction}
                onCancel={viewer.goBack}
              />
            ) : (
              <PhotoPage {...props} viewer={viewer} />
            )}
          </SafeAreaView>
        </View>
        {confirmation === 'removePhoto' && (
          <ConfirmSheet
            title="Remove this photo?"
            message="It will be removed for everyone on the project."
            confirmLabel="Remove"
            isDestructive
            isPending={removeAction.isPending}
            errorMessage={removeAction.errorMessage}
            onConfirm={removeAction.run}
            onClose={() => viewer.setConfirmation(null)}
          />
        )}
        {confirmation === 'discardMarks' && (
          <ConfirmSheet
            title="Discard your markup?"
            message="The photo goes back to how it was."
            confirmLabel="Discard"
            isDestructive
            onConfirm={viewer.closeEditor}
            onClose={() => viewer.setConfirmation(null)}
          />
        )}
      </ModalFrame>
    </ColorSchemeContext>
  );
}

function PhotoPage({
  photos,
  photo,
  ownerName,
  isReadOnly,
  viewer,
}: PhotoViewerProps & { viewer: ViewerModel }) {
  const { index, image, originalQuery, retryAction } = viewer;
  return (
    <>
      <View className="flex-row items-center gap-3 px-4 py-3">
        <IconButton label="Close photo" icon={X} onPress={viewer.goBack} />
        <View className="flex-1">
          <Text variant="heading" numberOfLines={1}>
            {ownerName}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {joinDetails(
              `${index + 1} of ${photos.length}`,
              photo.takenByName,
              formatDateTime(photo.takenAt),
              photo.uploadState === 'pending' && 'Waiting to upload',
              image && originalQuery.isError && 'Preview only',
            )}
          </Text>
        </View>
        {!isReadOnly && (
          <IconButton
            label="Remove photo"
            icon={Trash}
            onPress={() => viewer.setConfirmation('removePhoto')}
          />
        )}
      </View>
      {photo.uploadState === 'failed' && (
        <Banner
          tone="destructive"
          icon={CircleAlert}
          title="Upload failed"
          message={retryAction.errorMessage ?? photo.lastError ?? ''}
          className="mx-4 mb-3"
        >
          <Button label="Retry" variant="secondary" onPress={retryAction.run} />
        </Banner>
      )}
      <PhotoContent photo={photo} viewer={viewer} />
      <View className="flex-row justify-center gap-3 px-4 py-3">
        {photos.length > 1 && (
          <IconButton
            label="Previous photo"
            icon={ChevronLeft}
            isDisabled={index === 0}
            onPress={() => viewer.stepToPhoto(-1)}
          />
        )}
        {!isReadOnly && (
          <Button
            label="Mark up"
            icon={PenLine}
            isDisabled={!image}
            className="px-8"
            onPress={() => viewer.setEditedMarks(photo.marks)}
          />
        )}
        {photos.length > 1 && (
          <IconButton
            label="Next photo"
            icon={ChevronRight}
            isDisabled={index === photos.length - 1}
            onPress={() => viewer.stepToPhoto(1)}
          />
        )}
      </View>
    </>
  );
}

function PhotoContent({ photo, viewer }: { photo: OwnerPhoto; viewer: ViewerModel }) {
  const { image, originalQuery } = viewer;
  if (image) {
    return (
      <ImageViewport imageSize={image.size}>
        {(size, viewport) => (
          // The key resets the zoom for another photo and after a rotation.
          <ZoomView
            key={`${photo.id} ${viewport.width}`}
            viewport={viewport}
            contentSize={size}
            onSwipe={viewer.stepToPhoto}
          >
            <MarkedImage uri={image.uri} size={size} marks={photo.marks} />
          </ZoomView>
        )}
      </ImageViewport>
    );
  }
  if (originalQuery.isFetching) {
    return <LoadingState label="Loading photo…" />;
  }
  if (originalQuery.isError) {
    return (
      <StateMessage
        icon={ImageOff}
        tone="neutral"
        title="Couldn’t load this photo"
        message="Connect to download it. After that it stays on this device."
      >
        <Button label="Try again" variant="secondary" onPress={originalQuery.refetch} />
      </StateMessage>
    );
  }
  return (
    <StateMessage
      icon={Hourglass}
      title="Still uploading"
      message="This photo appears once the device that took it is back online."
    />
  );
}

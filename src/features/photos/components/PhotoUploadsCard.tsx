import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PhotoFile } from '@/shared/database/schema/photos';
import { formatDateTime } from '@/shared/domain/dates';
import { formatCount, formatNumber, joinDetails } from '@/shared/domain/text';
import { Button, Card, ConfirmSheet, ErrorBanner, Text } from '@/shared/ui';

import { usePhotoUploadsCard } from '../hooks/usePhotoUploadsCard';
import { PhotoThumbnail } from './PhotoThumbnail';

const MAX_ROW_COUNT = 8;

/** The photos that the server does not have yet, failed ones first. Renders nothing if there are none. */
export function PhotoUploadsCard() {
  const {
    failedUploads,
    pendingUploads,
    discardedUpload,
    setDiscardedId,
    retryAction,
    discardAction,
  } = usePhotoUploadsCard();
  const uploads = [...failedUploads, ...pendingUploads];
  if (uploads.length === 0) {
    return null;
  }
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="heading">Photo uploads</Text>
          <Text variant="caption">
            {joinDetails(
              failedUploads.length > 0 && `${formatNumber(failedUploads.length)} failed`,
              pendingUploads.length > 0 && `${formatNumber(pendingUploads.length)} waiting`,
              'Kept on this device',
            )}
          </Text>
        </View>
        {failedUploads.length > 1 && (
          <Button
            label="Retry all"
            variant="secondary"
            onPress={() => retryAction.run(failedUploads)}
          />
        )}
      </View>
      <ErrorBanner message={retryAction.errorMessage} />
      <View role="list" aria-label="Photo uploads" className="-mb-3">
        {uploads.slice(0, MAX_ROW_COUNT).map(upload => (
          <UploadRow key={upload.id} upload={upload}>
            {upload.uploadState === 'failed' && (
              <View className="flex-row gap-2">
                <Button
                  label="Discard"
                  variant="destructiveOutline"
                  onPress={() => setDiscardedId(upload.id)}
                />
                <Button
                  label="Retry"
                  variant="secondary"
                  onPress={() => retryAction.run([upload])}
                />
              </View>
            )}
          </UploadRow>
        ))}
      </View>
      {uploads.length > MAX_ROW_COUNT && (
        <Text variant="caption">
          And {formatCount(uploads.length - MAX_ROW_COUNT, 'more photo')}
        </Text>
      )}
      {discardedUpload && (
        <ConfirmSheet
          title="Discard this photo?"
          message="This device has the only copy. This can’t be undone."
          confirmLabel="Discard photo"
          isDestructive
          isPending={discardAction.isPending}
          errorMessage={discardAction.errorMessage}
          onConfirm={() => discardAction.run(discardedUpload)}
          onClose={() => setDiscardedId(null)}
        />
      )}
    </Card>
  );
}

function UploadRow({ upload, children }: { upload: PhotoFile; children: ReactNode }) {
  return (
    <View
      role="listitem"
      className="flex-row flex-wrap items-center justify-end gap-x-3 gap-y-2 border-t border-border py-3"
    >
      <View className="min-w-56 flex-1 flex-row items-center gap-3">
        <PhotoThumbnail photo={{ ...upload, remoteUrl: null, marks: [] }} size={56} />
        <View className="flex-1">
          <Text variant="strong" numberOfLines={2}>
            {upload.ownerName}
          </Text>
          <Text variant="caption">{formatDateTime(upload.takenAt)}</Text>
          {upload.lastError !== null && (
            <Text
              variant="caption"
              tone={upload.uploadState === 'failed' ? 'destructive' : 'warning'}
            >
              {upload.lastError}
            </Text>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

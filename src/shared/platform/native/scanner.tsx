import { Linking, StyleSheet } from 'react-native';
import { Camera, useCameraDevice, VisionCamera } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';

import type { Scanner, ScannerViewProps } from '../scanner';

// A constant, because the library recreates its output whenever this array's identity changes.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code', 'data-matrix', 'code-128', 'code-39'];

function ScannerView({ isTorchOn, onCode, onError }: ScannerViewProps) {
  const device = useCameraDevice('back');
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    // rawValue is undefined for a code that is not UTF-8 text.
    onBarcodeScanned: barcodes => barcodes.forEach(({ rawValue }) => rawValue && onCode(rawValue)),
    onError,
  });
  if (!device) {
    return null;
  }
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      isActive
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[output]}
      // Setting a mode throws on a device without a torch, which includes many tablets.
      torchMode={device.hasTorch ? torchMode : undefined}
      onError={onError}
    />
  );
}

export function createScanner(): Scanner {
  // Android resumes the app after its prompt, and screens request access again on resume.
  let hasPrompted = false;
  return {
    async requestAccess() {
      const { cameraDevices } = await VisionCamera.createDeviceFactory();
      if (!cameraDevices.some(device => device.position === 'back')) {
        return 'unavailable';
      }
      if (VisionCamera.cameraPermissionStatus === 'not-determined' && !hasPrompted) {
        hasPrompted = true;
        await VisionCamera.requestCameraPermission();
      }
      return VisionCamera.cameraPermissionStatus === 'authorized' ? 'granted' : 'denied';
    },
    openSettings: () => Linking.openSettings(),
    View: ScannerView,
  };
}

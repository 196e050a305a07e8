import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

/** While isActive, Android's back button calls onBack instead of leaving the focused screen. */
export function useHardwareBack(isActive: boolean, onBack: () => void): void {
  useFocusEffect(
    useCallback(() => {
      if (!isActive) {
        return undefined;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [isActive, onBack]),
  );
}

import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../hooks/useServices';

/** Opens Capture with the text that another app shared, at start and on each foreground. */
export function IncomingShareRouter() {
  const navigation = useNavigation();
  const { lifecycle, shareSheet } = useServices();

  useEffect(() => {
    function openIncomingText() {
      const text = shareSheet.takeIncomingText();
      if (text?.trim()) navigation.navigate('Capture', { text });
    }

    openIncomingText();
    return lifecycle.subscribeToForeground(openIncomingText);
  }, [lifecycle, navigation, shareSheet]);

  return null;
}

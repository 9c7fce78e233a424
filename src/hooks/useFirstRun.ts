import { useEffect, useState } from 'react';
import { BackHandler } from 'react-native';
import { useFeedback } from './useFeedback';
import { useServices } from './useServices';
import { useSettingsUpdate } from './useSettings';

export const SLIDES = ['intro', 'notifications', 'ai'] as const;

/** Moves through the first run's slides. Android's back button returns to the previous one. */
export function useFirstRun({ canGoBack }: { canGoBack: boolean }) {
  const { notifications } = useServices();
  const { runAction } = useFeedback();
  const updateSettings = useSettingsUpdate();
  const [slideIndex, setSlideIndex] = useState(0);
  const slide = SLIDES[slideIndex] ?? 'ai';

  useEffect(() => {
    if (slideIndex === 0 || !canGoBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setSlideIndex(slideIndex - 1);
      return true;
    });
    return () => subscription.remove();
  }, [canGoBack, slideIndex]);

  async function showNextSlide() {
    if (slide === 'notifications') await runAction(notifications.requestPermission);
    // Not an updater function: two taps during the permission prompt must advance only once.
    setSlideIndex(slideIndex + 1);
  }

  return {
    slide,
    slideIndex,
    showNextSlide,
    showPreviousSlide: () => setSlideIndex(Math.max(slideIndex - 1, 0)),
    completeFirstRun: () => updateSettings({ isFirstRunComplete: true }),
  };
}

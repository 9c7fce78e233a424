import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Slide } from '../../components/FirstRun/Slide';
import { SlideDots } from '../../components/FirstRun/SlideDots';
import {
  ALARM_DRAWING,
  HOUSE_DRAWING,
  WASHING_LINE_DRAWING,
} from '../../components/FirstRun/slideDrawings';
import { SwipeArea } from '../../components/FirstRun/SwipeArea';
import { DiscardDialog } from '../../components/UI/DiscardDialog';
import { PillButton } from '../../components/UI/PillButton';
import { ScreenFrame } from '../../components/UI/ScreenFrame';
import { SectionHeading } from '../../components/UI/SectionHeading';
import { SPACE } from '../../constants/theme';
import { SLIDES, useFirstRun } from '../../hooks/useFirstRun';
import { DeviceSortingSwitch } from '../sections/Sorting/DeviceSortingSwitch';
import { ProviderForm } from '../sections/Provider/ProviderForm';
import { RestoreButton } from '../sections/Backup/RestoreButton';

const DRAWINGS = { intro: HOUSE_DRAWING, notifications: ALARM_DRAWING, ai: WASHING_LINE_DRAWING };

export function FirstRunScreen() {
  const { t } = useTranslation();
  const [hasUnsavedKey, setHasUnsavedKey] = useState(false);
  const [isConfirmingSkip, setIsConfirmingSkip] = useState(false);
  const { slide, slideIndex, showNextSlide, showPreviousSlide, completeFirstRun } = useFirstRun({
    canGoBack: !hasUnsavedKey,
  });
  const isLastSlide = slideIndex === SLIDES.length - 1;

  // Once a key is typed, the form's Save key is the way forward.
  const footer = !hasUnsavedKey && (
    <>
      <SlideDots slideIndex={slideIndex} slideCount={SLIDES.length} />
      <PillButton
        label={isLastSlide ? t('firstRun.finish') : t('common.next')}
        onPress={isLastSlide ? completeFirstRun : showNextSlide}
      />
    </>
  );

  return (
    <ScreenFrame footer={footer} isScrollable={false}>
      <View style={styles.topBar}>
        <PillButton
          label={t('common.skip')}
          variant="text"
          onPress={hasUnsavedKey ? () => setIsConfirmingSkip(true) : completeFirstRun}
        />
      </View>
      {/* A stray swipe on the last slide would discard what was typed into its form. */}
      <SwipeArea
        isEnabled={!isLastSlide}
        onSwipeLeft={showNextSlide}
        onSwipeRight={showPreviousSlide}
      >
        <Slide
          key={slide}
          drawing={DRAWINGS[slide]}
          headline={t(`firstRun.slides.${slide}.headline`)}
          text={t(`firstRun.slides.${slide}.text`)}
        >
          {slide === 'intro' && <RestoreButton onRestored={showNextSlide} />}
          {slide === 'ai' && (
            <>
              <DeviceSortingSwitch />
              <SectionHeading title={t('firstRun.keyHeading')} detail={t('firstRun.optional')} />
              <ProviderForm onSaved={completeFirstRun} onUnsavedKeyChange={setHasUnsavedKey} />
            </>
          )}
        </Slide>
      </SwipeArea>
      {isConfirmingSkip && (
        <DiscardDialog
          {...t('ai.unsavedKey', { returnObjects: true })}
          onDiscard={completeFirstRun}
          onClose={() => setIsConfirmingSkip(false)}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  topBar: { alignItems: 'flex-end', paddingTop: SPACE.s },
});

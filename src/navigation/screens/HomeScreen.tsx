import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { CaptureComposer } from '../../components/Home/CaptureComposer';
import { CategoryFilter } from '../../components/Home/CategoryFilter';
import { HomeHeader } from '../../components/Home/HomeHeader';
import { EmptyMessage } from '../../components/UI/EmptyMessage';
import { QueryFallback } from '../../components/UI/QueryFallback';
import { ScreenFrame, screenPadding } from '../../components/UI/ScreenFrame';
import { CATEGORY_ICONS } from '../../constants/icons';
import { useAiAvailability } from '../../hooks/useAiAvailability';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFeedback } from '../../hooks/useFeedback';
import { useJustSavedMemoryId } from '../../hooks/useJustSavedMemoryId';
import { useServices } from '../../hooks/useServices';
import { useStoredPages } from '../../hooks/useStoredData';
import type { Category, MemoryOverview } from '../../types/memory';
import type { ScreenProps } from '../routes';
import { AiQueueBanner } from '../sections/Provider/AiQueueBanner';
import { BacklogBanner } from '../sections/Sorting/BacklogBanner';
import { DeviceSortingOffer } from '../sections/Sorting/DeviceSortingOffer';
import { ExportPromptBanner } from '../sections/Backup/ExportPromptBanner';
import { MemoryListCard } from '../sections/Memories/MemoryListCard';
import { MissedRemindersSection } from '../sections/Reminders/MissedRemindersSection';
import { ReminderAccessBanner } from '../sections/Reminders/ReminderAccessBanner';

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const { t } = useTranslation();
  const { aiQueue } = useServices();
  const { runAction } = useFeedback();
  const availability = useAiAvailability();
  const listRef = useRef<FlatList<MemoryOverview>>(null);
  const [category, setCategory] = useState<Category | null>(null);
  const overviews = useStoredPages(['overviews', category], ({ memories }, offset) =>
    memories.listOverviews(category, offset),
  );
  const justSavedId = useJustSavedMemoryId(category ? undefined : overviews.rows?.[0]?.memory);
  const refresh = useAsyncAction(() => runAction(aiQueue.runPendingJobsNow));
  const hasDeviceSortedMemory = overviews.rows?.some(
    ({ memory }) => memory.organisedBy === 'device',
  );

  function openCapture(startsListening: boolean) {
    // A filter or a scrolled list would hide the card of the memory that is about to be saved.
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    overviews.dropLaterPages();
    setCategory(null);
    navigation.navigate('Capture', startsListening ? { startsListening } : undefined);
  }

  const header = (
    <>
      <HomeHeader onNavigate={(screen) => navigation.navigate(screen)} />
      <CategoryFilter selectedCategory={category} onSelect={setCategory} />
      <MissedRemindersSection />
      <ReminderAccessBanner />
      <AiQueueBanner />
      {hasDeviceSortedMemory && <DeviceSortingOffer />}
      <BacklogBanner />
      <ExportPromptBanner />
    </>
  );
  const emptyMessage = category ? (
    <EmptyMessage
      icon={CATEGORY_ICONS[category]}
      message={t('home.empty')}
      action={{ label: t('home.showAll'), onPress: () => setCategory(null) }}
    />
  ) : (
    <EmptyMessage icon="mic-outline" message={t('home.empty')} />
  );
  const composer = (
    <CaptureComposer onType={() => openCapture(false)} onSpeak={() => openCapture(true)} />
  );

  return (
    <ScreenFrame isScrollable={false} footer={composer}>
      <FlatList
        ref={listRef}
        data={overviews.rows}
        keyExtractor={({ memory }) => memory.id}
        renderItem={({ item }) => (
          <MemoryListCard
            overview={item}
            availability={availability}
            isJustSaved={item.memory.id === justSavedId}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={<QueryFallback query={overviews}>{emptyMessage}</QueryFallback>}
        onEndReached={overviews.loadMore}
        refreshing={refresh.isRunning}
        onRefresh={() => refresh.run()}
        initialNumToRender={6}
        maxToRenderPerBatch={4}
        windowSize={7}
        contentContainerStyle={screenPadding}
      />
    </ScreenFrame>
  );
}

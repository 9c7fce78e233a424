import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { CaptureComposer } from '../../components/Home/CaptureComposer';
import { CategoryFilter } from '../../components/Home/CategoryFilter';
import { HomeHeader } from '../../components/Home/HomeHeader';
import { MemoryCard } from '../../components/Memories/MemoryCard';
import { EmptyMessage } from '../../components/UI/EmptyMessage';
import { QueryFallback } from '../../components/UI/QueryFallback';
import { ScreenFrame, screenPadding } from '../../components/UI/ScreenFrame';
import { CATEGORY_ICONS } from '../../constants/icons';
import { useAiAvailability } from '../../hooks/useAiAvailability';
import { useOpenMemory } from '../../hooks/useOpenMemory';
import { useStoredPages } from '../../hooks/useStoredData';
import { getSortingStatus } from '../../rules/memories/sortingStatus';
import type { Category } from '../../types/memory';
import type { ScreenProps } from '../routes';
import { AiQueueBanner } from '../sections/AiQueueBanner';
import { ExportPromptBanner } from '../sections/ExportPromptBanner';
import { MissedRemindersSection } from '../sections/MissedRemindersSection';
import { ReminderAccessBanner } from '../sections/ReminderAccessBanner';

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const { t } = useTranslation();
  const openMemory = useOpenMemory();
  const availability = useAiAvailability();
  const [category, setCategory] = useState<Category | null>(null);
  const overviews = useStoredPages(['overviews', category], ({ memories }, offset) =>
    memories.listOverviews(category, offset),
  );

  const header = (
    <>
      <HomeHeader onNavigate={(screen) => navigation.navigate(screen)} />
      <CategoryFilter selectedCategory={category} onSelect={setCategory} />
      <MissedRemindersSection />
      <ReminderAccessBanner />
      <AiQueueBanner />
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
    <CaptureComposer
      onType={() => navigation.navigate('Capture')}
      onSpeak={() => navigation.navigate('Capture', { startsListening: true })}
    />
  );

  return (
    <ScreenFrame isScrollable={false} footer={composer}>
      <FlatList
        data={overviews.rows}
        keyExtractor={({ memory }) => memory.id}
        renderItem={({ item }) => (
          <MemoryCard
            overview={item}
            status={getSortingStatus(item.memory, availability)}
            onPress={() => openMemory(item.memory.id)}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={<QueryFallback query={overviews}>{emptyMessage}</QueryFallback>}
        onEndReached={overviews.loadMore}
        contentContainerStyle={screenPadding}
      />
    </ScreenFrame>
  );
}

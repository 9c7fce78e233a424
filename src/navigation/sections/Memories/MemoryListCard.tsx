import { useNavigation } from '@react-navigation/native';
import isDeepEqual from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardAiActions } from '../../../components/Memories/CardAiActions';
import { MemoryCard } from '../../../components/Memories/MemoryCard';
import { SPACE } from '../../../constants/theme';
import { useFeedback } from '../../../hooks/useFeedback';
import { useOpenMemory } from '../../../hooks/useOpenMemory';
import { useServices } from '../../../hooks/useServices';
import { getSortingStatus, isSuggestionOffered } from '../../../rules/memories/sortingStatus';
import type { AiAvailability } from '../../../types/ai';
import type { MemoryOverview } from '../../../types/memory';
import { SuggestionOffer } from '../Sorting/SuggestionOffer';

interface MemoryListCardProps {
  overview: MemoryOverview;
  availability: AiAvailability;
  /** A memory that was just saved displays `pending` before the reason why it cannot run. */
  isJustSaved: boolean;
}

/** It renders again only when its own data changes. */
export const MemoryListCard = memo(function MemoryListCard(props: MemoryListCardProps) {
  const { overview, availability, isJustSaved } = props;
  const { memory } = overview;
  const navigation = useNavigation();
  const openMemory = useOpenMemory();
  const { aiQueue } = useServices();
  const { runAction } = useFeedback();
  const status = getSortingStatus(memory, availability);

  return (
    <MemoryCard
      overview={overview}
      status={isJustSaved && status === 'unavailable' ? 'pending' : status}
      onPress={() => openMemory(memory.id)}
    >
      <View style={styles.controls}>
        <CardAiActions
          errorCode={memory.aiError}
          status={status}
          availability={availability}
          onRetry={() => runAction(() => aiQueue.retryMemory(memory.id))}
          onOpenSettings={() => navigation.navigate('AiSettings')}
        />
        {isSuggestionOffered(memory, availability) && <SuggestionOffer memory={memory} />}
      </View>
    </MemoryCard>
  );
}, isDeepEqual);

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACE.l },
});

import { QueryFallback } from '../../components/UI/QueryFallback';
import { ScreenFrame } from '../../components/UI/ScreenFrame';
import { useGoBack } from '../../hooks/useGoBack';
import { useStoredData } from '../../hooks/useStoredData';
import type { ScreenProps } from '../routes';
import { CaptureForm } from '../sections/Capture/CaptureForm';

export function CaptureScreen({ navigation, route }: ScreenProps<'Capture'>) {
  const goBack = useGoBack();
  const storedDraft = useStoredData(['draft', route.key], ({ drafts }) => drafts.loadDraft());
  if (!storedDraft.data) {
    return (
      <ScreenFrame backVariant="close" onBack={goBack}>
        <QueryFallback query={storedDraft} />
      </ScreenFrame>
    );
  }
  return (
    <CaptureForm
      initialDraft={storedDraft.data}
      incomingText={[route.params?.text ?? []].flat().join('\n')}
      onIncomingTextAdded={() => navigation.setParams({ text: undefined })}
      startsListening={route.params?.startsListening === true}
    />
  );
}

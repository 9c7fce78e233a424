import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProviderField } from '../../../components/Provider/ProviderField';
import { NoticeBanner } from '../../../components/UI/NoticeBanner';
import { OptionDialog } from '../../../components/UI/OptionDialog';
import { TextLink } from '../../../components/UI/TextLink';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useFeedback } from '../../../hooks/useFeedback';
import type { ProviderFields } from '../../../hooks/useProviderFields';
import { useServices } from '../../../hooks/useServices';
import { filterModels } from '../../../rules/organising/filterModels';

interface ProviderModelFieldProps {
  fields: ProviderFields;
}

export function ProviderModelField({ fields }: ProviderModelFieldProps) {
  const { t } = useTranslation();
  const { provider } = useServices();
  const { showMessage } = useFeedback();
  const [models, setModels] = useState<string[] | null>(null);
  const fieldProps = fields.getFieldProps('model');

  const listing = useAsyncAction(async () => {
    if (!fields.validateFields(['address', 'key'])) return;
    const result = await provider.listModels(fields.input);
    const errorCode = result.error?.code;
    if (!result.error && result.reply.length > 0) {
      setModels(filterModels(result.reply, fieldProps.value));
    } else if (errorCode === 'invalidKey' || errorCode === 'unreachable') {
      showMessage({ text: t(`ai.errors.${errorCode}`) });
    } else {
      showMessage({ text: t('ai.models.unavailable') });
    }
  });

  return (
    <View>
      <ProviderField label={t('ai.form.model')} {...fieldProps} />
      <TextLink
        label={t(listing.isRunning ? 'ai.models.loading' : 'ai.models.open')}
        onPress={listing.run}
      />
      {listing.errorMessage && <NoticeBanner variant="error" message={listing.errorMessage} />}
      {models && (
        <OptionDialog
          title={t('ai.models.title')}
          values={models}
          selectedValue={fieldProps.value}
          getLabel={(model) => model}
          onSelect={fieldProps.onChangeText}
          onClose={() => setModels(null)}
        />
      )}
    </View>
  );
}

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { SPACE } from '../../constants/theme';
import { DialogFrame } from '../UI/DialogFrame';
import { ListRow } from '../UI/ListRow';
import { PillButton } from '../UI/PillButton';
import type { LabelledAction } from '../UI/TextLink';
import { Typography } from '../UI/Typography';

export interface DialogAction extends LabelledAction {
  icon: IconName;
}

interface ActionDialogProps {
  title: string;
  /** Lines of text beneath the title. */
  details: string[];
  mainAction?: LabelledAction;
  actions: DialogAction[];
  onClose: () => void;
}

export function ActionDialog({ title, details, mainAction, actions, onClose }: ActionDialogProps) {
  const { t } = useTranslation();
  const buttons = (
    <>
      {mainAction && <PillButton {...mainAction} />}
      <PillButton label={t('common.close')} variant="text" onPress={onClose} />
    </>
  );
  return (
    <DialogFrame title={title} onDismiss={onClose} buttons={buttons}>
      <View style={styles.details}>
        {details.map((detail) => (
          <Typography key={detail} tone="muted">
            {detail}
          </Typography>
        ))}
      </View>
      <View>
        {actions.map(({ label, icon, onPress }) => (
          <ListRow key={label} title={label} icon={icon} onPress={onPress} />
        ))}
      </View>
    </DialogFrame>
  );
}

const styles = StyleSheet.create({ details: { marginTop: -SPACE.m, marginBottom: -SPACE.s } });

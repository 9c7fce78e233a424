import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyMessage } from '../../components/UI/EmptyMessage';
import { NoticeBanner } from '../../components/UI/NoticeBanner';
import { QueryFallback } from '../../components/UI/QueryFallback';
import { ScreenFrame } from '../../components/UI/ScreenFrame';
import { Typography } from '../../components/UI/Typography';
import { SPACE } from '../../constants/theme';
import { useBriefing } from '../../hooks/useBriefing';
import { useGoBack } from '../../hooks/useGoBack';
import { useLocale } from '../../hooks/useLocale';
import { isAllClear } from '../../rules/briefing/briefingContent';
import { formatBriefingText } from '../../rules/briefing/formatBriefingText';
import type { ScreenProps } from '../routes';
import { BriefingLists } from '../sections/Briefing/BriefingLists';
import { MissedRemindersSection } from '../sections/Reminders/MissedRemindersSection';
import { ShareTextButton } from '../sections/Common/ShareTextButton';

export function BriefingScreen({ navigation }: ScreenProps<'Briefing'>) {
  const { t } = useTranslation();
  const { dates } = useLocale();
  const goBack = useGoBack();
  const { query, briefing, intro } = useBriefing();
  if (!briefing) {
    return (
      <ScreenFrame onBack={goBack}>
        <QueryFallback query={query} />
      </ScreenFrame>
    );
  }

  const isClear = isAllClear(briefing);
  return (
    <ScreenFrame
      title={t(`briefing.greetings.${briefing.dayPart}`)}
      onBack={goBack}
      actions={
        <ShareTextButton getText={() => formatBriefingText(briefing, intro, { t, dates })} />
      }
    >
      <Typography variant="bodySmall" tone="muted" style={styles.paragraph}>
        {dates.formatLongDate(briefing.date)}
      </Typography>
      {intro && !isClear ? (
        <Typography variant="lead" style={styles.paragraph}>
          {intro}
        </Typography>
      ) : null}
      {briefing.unsortedCount > 0 && (
        <NoticeBanner
          icon="file-tray-outline"
          message={t('briefing.unsorted', { count: briefing.unsortedCount })}
          action={{ label: t('briefing.reviewUnsorted'), onPress: () => navigation.popTo('Home') }}
        />
      )}
      <MissedRemindersSection />
      {isClear && <EmptyMessage icon="sunny-outline" message={t('briefing.allClear')} />}
      <BriefingLists briefing={briefing} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  paragraph: { marginBottom: SPACE.s },
});
